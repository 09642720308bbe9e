import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useIsAppFocused } from '@/device/app-focus';
import { BarcodeCamera } from '@/device/camera/barcode-camera';
import type { CameraRead } from '@/device/camera/camera-read';
import { useCameraPermission } from '@/device/camera/permission';
import { useHasCamera } from '@/device/camera/presence';
import { Button, IconButton } from '@/ui/button';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useIsCoveredBySheet } from '@/ui/sheet-layer';
import { useShowToast } from '@/ui/toast';
import { Viewfinder } from '@/ui/viewfinder';
import { useIsKeyboardOpen } from '@/ui/window-space';
import { BarcodeField } from './barcode-field';
import { CameraDeniedNotice } from './camera-denied-notice';
import { useIdleTimeout } from './use-idle-timeout';

/** How long the camera stays on without a new scan. It outlasts the schedule of fallback decodes. */
const IDLE_TIMEOUT_MS = 45_000;

interface ScannerPanelProps {
  lastScanText: string | undefined;
  /** Returns whether the read had a new scan. */
  onRead: (read: CameraRead) => boolean;
  onTypedCode: (code: string) => void;
}

interface TypedCodeRowProps extends Pick<ScannerPanelProps, 'onTypedCode'> {
  /** Given when the user chose typing over a working camera. */
  onUseCamera?: () => void;
}

function TypedCodeRow({ onTypedCode, onUseCamera }: TypedCodeRowProps): ReactNode {
  const [code, setCode] = useState('');

  function submitCode(): void {
    if (code.trim() === '') return;
    onTypedCode(code);
    setCode('');
  }

  return (
    <HiddenWhileTyping>
      <Row align="flex-end">
        <Column fill>
          <BarcodeField
            value={code}
            onChangeText={setCode}
            onSubmitEditing={submitCode}
            autoFocus={onUseCamera !== undefined}
          />
        </Column>
        <Button label="Find" variant="secondary" onPress={submitCode} />
        {onUseCamera && <IconButton label="Use the camera" icon={Camera} onPress={onUseCamera} />}
      </Row>
    </HiddenWhileTyping>
  );
}

interface CameraPanelProps extends Pick<ScannerPanelProps, 'onRead'> {
  /** Shown once the camera is live. */
  prompt: string;
  isPermitted: boolean;
  onType: () => void;
  onError: () => void;
}

export function CameraPanel({ prompt, isPermitted, onRead, onType, onError }: CameraPanelProps): ReactNode {
  const [liveCamera, setLiveCamera] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isIdle, recordActivity } = useIdleTimeout(IDLE_TIMEOUT_MS);
  const isCoveredBySheet = useIsCoveredBySheet();
  const isAppFocused = useIsAppFocused();
  const showToast = useShowToast();

  function handleRead(read: CameraRead): void {
    if (onRead(read)) recordActivity();
  }

  function toggleTorch(): void {
    recordActivity();
    if (liveCamera?.hasTorch) setIsTorchOn(!isTorchOn);
    else showToast({ message: 'This camera has no torch', isError: true });
  }

  const controls = (
    <>
      <IconButton label="Type a code" icon={Keyboard} onPress={onType} />
      {liveCamera && !isIdle && (
        <IconButton
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          variant={isTorchOn ? 'primary' : 'secondary'}
          onPress={toggleTorch}
        />
      )}
    </>
  );
  if (isIdle) {
    return (
      <Viewfinder caption="The camera is off to save battery" controls={controls}>
        <Button label="Tap to scan" icon={Camera} variant="onBrand" fill onPress={recordActivity} />
      </Viewfinder>
    );
  }
  return (
    <Viewfinder caption={liveCamera ? prompt : 'Starting the camera'} controls={controls}>
      {isPermitted && (
        <BarcodeCamera
          isPaused={isCoveredBySheet || !isAppFocused}
          isTorchOn={isTorchOn}
          onRead={handleRead}
          onStart={setLiveCamera}
          onError={onError}
        />
      )}
    </Viewfinder>
  );
}

/** The live camera, or a field to type the code into: by choice, or because the camera cannot be used. */
export function ScannerPanel({ lastScanText, onRead, onTypedCode }: ScannerPanelProps): ReactNode {
  const permission = useCameraPermission();
  const hasCamera = useHasCamera();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [mode, setMode] = useState<'camera' | 'typing' | 'failed'>('camera');
  const isUnavailable = mode === 'failed' || !hasCamera;

  if (isUnavailable || permission === 'denied') {
    return (
      <>
        <HiddenWhileTyping>
          {isUnavailable ? (
            <Notice
              tone="warning"
              title="The camera is not available"
              message="Type the barcode or SKU instead."
            />
          ) : (
            <CameraDeniedNotice alternative="type the barcode" />
          )}
        </HiddenWhileTyping>
        <TypedCodeRow onTypedCode={onTypedCode} />
      </>
    );
  }
  if (mode === 'typing')
    return <TypedCodeRow onTypedCode={onTypedCode} onUseCamera={() => setMode('camera')} />;
  // The camera is unmounted, not hidden, so that it reads nothing that the user cannot see.
  if (isKeyboardOpen) return null;
  return (
    <CameraPanel
      prompt={lastScanText ?? 'Point at a barcode'}
      isPermitted={permission === 'granted'}
      onRead={onRead}
      onType={() => setMode('typing')}
      onError={() => setMode('failed')}
    />
  );
}
