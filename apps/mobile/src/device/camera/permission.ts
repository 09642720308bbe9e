import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** In a browser, `denied` also covers a camera that is missing or in use. */
type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, setPermission] = useState<CameraPermission>('pending');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setPermission(granted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      // A browser without the Permissions API rejects, and keeps the answer to the request.
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setPermission('granted'),
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);
  return permission;
}
