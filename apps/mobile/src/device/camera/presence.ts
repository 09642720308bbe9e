import { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** False once a browser reports no camera. A phone without one fails when the camera mounts instead. */
export function useHasCamera(): boolean {
  const [hasCamera, setHasCamera] = useState(true);
  useEffect(() => {
    if (Platform.OS === 'web') CameraView.isAvailableAsync().then(setHasCamera, () => setHasCamera(false));
  }, []);
  return hasCamera;
}
