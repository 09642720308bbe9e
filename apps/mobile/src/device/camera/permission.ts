import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, , getPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);
  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
