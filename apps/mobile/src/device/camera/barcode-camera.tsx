import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { decodeStill } from './decoder';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['upc_a', 'upc_e', 'ean13', 'ean8', 'itf14', 'code39', 'code128', 'qr', 'datamatrix'],
};
const STILL_INTERVAL_MS = 3000;

interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible. */
  onCode: (code: string) => void;
}

/** A live camera that fills its parent. When the preview reads nothing for a while, it tries a still. */
export function BarcodeCamera({ isTorchOn, onCode }: BarcodeCameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const hasRecentReadRef = useRef(false);
  // On the web, expo-camera keeps calling the first callback that it was given.
  const onCodeRef = useRef(onCode);
  useEffect(() => {
    onCodeRef.current = onCode;
  });

  useEffect(() => {
    const timer = setInterval(() => {
      if (!hasRecentReadRef.current && cameraRef.current) {
        // A still fails while the camera is starting or stopping. The next one replaces it.
        decodeStill(cameraRef.current).then(
          (codes) => codes.forEach((code) => onCodeRef.current(code)),
          () => undefined,
        );
      }
      hasRecentReadRef.current = false;
    }, STILL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      animateShutter={false}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => {
        hasRecentReadRef.current = true;
        onCodeRef.current(data);
      }}
    />
  );
}
