import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FALLBACK_DELAY_MS, type BarcodeCameraProps } from './camera-read';
import { decodeStill } from './still-decoder';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['upc_a', 'upc_e', 'ean13', 'ean8', 'itf14', 'code39', 'code128', 'qr', 'datamatrix'],
};
const EMPTY_READ_INTERVAL_MS = 250;

/** A live camera that fills its parent. When the preview reads nothing for a while, it tries a still. */
export function BarcodeCamera({ isTorchOn, onRead, onStart, onError }: BarcodeCameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);
  const hasRecentReadRef = useRef(false);
  const reportRead = useEffectEvent(onRead);

  // expo-camera is silent about frames that have no code.
  useEffect(() => {
    const timer = setInterval(() => reportRead({ codes: [], isFallback: false }), EMPTY_READ_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    let isMounted = true;
    async function runFallbackDecodes(): Promise<void> {
      while (isMounted) {
        hasRecentReadRef.current = false;
        await new Promise((resolve) => setTimeout(resolve, FALLBACK_DELAY_MS));
        if (hasRecentReadRef.current || !isReadyRef.current || !cameraRef.current) continue;
        // A still fails while the camera is interrupted or stopping. The next one replaces it.
        const codes = await decodeStill(cameraRef.current).catch(() => []);
        if (isMounted) reportRead({ codes, isFallback: true });
      }
    }
    void runFallbackDecodes();
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      animateShutter={false}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onMountError={onError}
      onCameraReady={() => {
        isReadyRef.current = true;
        onStart({ hasTorch: true });
      }}
      onBarcodeScanned={({ data, raw }) => {
        hasRecentReadRef.current = true;
        // On Android, `data` is ML Kit's display text, which may omit part of the code. Both can be null.
        onRead({ codes: [raw ?? data].filter(Boolean), isFallback: false });
      }}
    />
  );
}
