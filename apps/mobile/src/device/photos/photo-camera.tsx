import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoCameraProps } from './photo';

/** A live camera that fills its parent. Without `pictureSize`, photos have the sensor's full resolution. */
export function PhotoCamera({ ref, isTorchOn, onReady, onError }: PhotoCameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      return cameraRef.current.takePictureAsync();
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
