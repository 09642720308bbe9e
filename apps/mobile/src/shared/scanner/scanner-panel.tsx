import { LIMITS } from '@fti/domain/limits';
import { useRef, useState, type ReactNode } from 'react';
import { BarcodeCamera } from '@/device/camera/barcode-camera';
import { useCameraPermission } from '@/device/camera/permission';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { Viewfinder } from '@/ui/viewfinder';
import { CameraDeniedNotice } from './camera-denied-notice';

/** A code counts again only after it has been out of view this long. */
const RESCAN_GAP_MS = 1500;

function BarcodeField({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const [code, setCode] = useState('');

  function submitCode(): void {
    if (code.trim() === '') return;
    onCode(code);
    setCode('');
  }

  return (
    <Row align="flex-end">
      <Column fill>
        <TextField
          label="Barcode"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.barcodeLength}
        />
      </Column>
      <Button label="Find" variant="secondary" onPress={submitCode} />
    </Row>
  );
}

interface ScannerPanelProps {
  caption: string;
  isTorchOn: boolean;
  onCode: (code: string) => void;
}

/** The live camera or, when permission is denied, a settings prompt and a field to type the code into. */
export function ScannerPanel({ caption, isTorchOn, onCode }: ScannerPanelProps): ReactNode {
  const permission = useCameraPermission();
  const lastSeenTimesRef = useRef(new Map<string, number>());

  function handleFrameCode(code: string): void {
    const isStillInView = Date.now() - (lastSeenTimesRef.current.get(code) ?? 0) < RESCAN_GAP_MS;
    lastSeenTimesRef.current.set(code, Date.now());
    if (!isStillInView) onCode(code);
  }

  if (permission === 'denied') {
    return (
      <>
        <CameraDeniedNotice alternative="type the barcode" />
        <BarcodeField onCode={onCode} />
      </>
    );
  }
  return (
    <Viewfinder caption={caption}>
      {permission === 'granted' && <BarcodeCamera isTorchOn={isTorchOn} onCode={handleFrameCode} />}
    </Viewfinder>
  );
}
