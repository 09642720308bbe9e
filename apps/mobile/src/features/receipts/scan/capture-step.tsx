import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useCameraPermission } from '@/device/camera/permission';
import type { PhotoCameraHandle, SourcePhoto } from '@/device/photos/photo';
import { PhotoCamera } from '@/device/photos/photo-camera';
import { pickPhotos } from '@/device/photos/pick-photos';
import { CameraDeniedNotice } from '@/shared/scanner/camera-denied-notice';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { PhotoStage } from './photo-stage';

interface CaptureStepProps {
  title: string;
  subtitle: string;
  /** Gets no photos when the user cancels the picker. */
  onPhotos: (photos: SourcePhoto[]) => void;
  /** The controls above the shutter. */
  children: ReactNode;
}

export function CaptureStep({ title, subtitle, onPhotos, children }: CaptureStepProps): ReactNode {
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const takePhoto = useAction(async () => {
    if (cameraRef.current) onPhotos([await cameraRef.current.takePhoto()]);
  });
  const choosePhoto = useAction(async () => onPhotos(await pickPhotos()));
  const hasCamera = permission !== 'denied' && cameraState !== 'failed';
  const footer = (
    <>
      <ErrorNotice message={takePhoto.error && "Couldn't take the photo. Try again."} />
      <ErrorNotice message={choosePhoto.error && "That file can't be opened as a photo. Choose another."} />
      {children}
      {hasCamera ? (
        <Row>
          <IconButton label="Choose a photo" icon={Images} onPress={choosePhoto.run} />
          <Button
            fill
            label="Take photo"
            icon={Camera}
            blockedReason={cameraState === 'ready' ? undefined : 'Starting the camera'}
            isBusy={takePhoto.isRunning}
            onPress={takePhoto.run}
          />
          <IconButton
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            icon={isTorchOn ? FlashlightOff : Flashlight}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      ) : (
        <Button label="Choose a photo" icon={Images} onPress={choosePhoto.run} />
      )}
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} layout={hasCamera ? 'fill' : 'scroll'} footer={footer}>
      {permission === 'denied' && <CameraDeniedNotice alternative="choose a photo that you already have" />}
      {cameraState === 'failed' && (
        <Notice
          tone="warning"
          title="The camera didn't start"
          message="Close other apps that use it, or choose a photo that you already have."
        />
      )}
      {hasCamera && (
        <PhotoStage caption="Lay the receipt flat and fill the frame">
          {permission === 'granted' && isFocused && (
            <PhotoCamera
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
          )}
        </PhotoStage>
      )}
    </Screen>
  );
}
