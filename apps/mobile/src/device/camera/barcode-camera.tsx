import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { BarcodeCameraProps } from './camera-read';
import { scheduleFallbackDecodes } from './fallback-schedule';
import { calculateCenterOffset, isOffsetVisible } from './preview-geometry';
import { decodeStill } from './still-decoder';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['upc_a', 'upc_e', 'ean13', 'ean8', 'itf14', 'code39', 'code128', 'qr', 'datamatrix'],
};
const EMPTY_READ_INTERVAL_MS = 250;
/**
 * A Pro iPhone's main lens focuses no closer than about 20 cm, and at 2x a label fills the outline from there.
 * expo-camera's factor is the format's maximum to this power: 189 ** 0.13 is 2. It selects a lens only by its
 * localized name, so the macro lens cannot be chosen reliably.
 */
const IOS_ZOOM = 0.13;

/** A live camera that fills its parent. When the preview reads nothing for a while, it tries a still. */
export function BarcodeCamera({
  isPaused,
  isTorchOn,
  onRead,
  onStart,
  onError,
}: BarcodeCameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const previewSizeRef = useRef({ width: 0, height: 0 });
  const restartFallbackRef = useRef<() => void>(undefined);
  const [isReady, setIsReady] = useState(false);
  const reportRead = useEffectEvent(onRead);

  useEffect(() => {
    const camera = cameraRef.current;
    if (!camera || !isReady || isPaused) return undefined;
    const controller = new AbortController();
    restartFallbackRef.current = scheduleFallbackDecodes(
      () => decodeStill(camera, previewSizeRef.current),
      (read) => reportRead(read),
      controller.signal,
    );
    // expo-camera is silent about frames that have no code.
    const timer = setInterval(() => reportRead({ codes: [], isFallback: false }), EMPTY_READ_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [isReady, isPaused]);

  function handleBarcode({ data, raw, cornerPoints }: BarcodeScanningResult): void {
    // Both platforms give `cornerPoints` in the view's own dp, out of its bounds for a code that it does not show.
    const previewSize = previewSizeRef.current;
    if (isPaused || !isOffsetVisible(calculateCenterOffset(cornerPoints, previewSize), previewSize)) return;
    restartFallbackRef.current?.();
    // On Android, `data` is ML Kit's display text, which may omit part of the code. Both can be null.
    onRead({ codes: [raw ?? data].filter(Boolean), isFallback: false });
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // Starting the session can change the format, which resets an earlier zoom.
      zoom={Platform.OS === 'ios' && isReady ? IOS_ZOOM : 0}
      animateShutter={false}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onLayout={({ nativeEvent }) => {
        previewSizeRef.current = nativeEvent.layout;
      }}
      onMountError={onError}
      onCameraReady={() => {
        setIsReady(true);
        onStart({ hasTorch: true });
      }}
      // It stays set while paused, because Android restarts the camera when it is added or removed.
      onBarcodeScanned={handleBarcode}
    />
  );
}
