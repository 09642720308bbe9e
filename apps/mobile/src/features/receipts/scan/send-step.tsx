import { joinDetails } from '@fti/domain/primitives/text';
import { MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import type { Location } from '@fti/domain/rows/locations';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode, type SetStateAction } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import type { SourcePhoto } from '@/device/photos/photo';
import { rotateClockwise, type PhotoEdit } from '@/device/photos/photo-edit';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { OpenJobButton } from '@/shared/pickers/open-job-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { JobRow } from '../job-row';
import { CropControls } from './crop-controls';
import { CropPreview } from './crop-preview';
import { PhotoStage } from './photo-stage';
import { UnsentPhotoGuard } from './unsent-photo-guard';
import type { ScanForm } from './use-scan-form';

const TOOL_BUTTON_PROPS = { fill: true, shape: 'compact', variant: 'secondary' } as const;

interface SendStepProps {
  title: string;
  photo: SourcePhoto;
  location: Location;
  form: ScanForm;
  isRetake: boolean;
}

export function SendStep({ title, photo, location, form, isRetake }: SendStepProps): ReactNode {
  const { values, setValue, submit, discardPhoto } = form;
  const { edit } = values;
  const pageCount = values.earlierPages.length + 1;
  const canChangeLocation = listLocations(useSnapshot()).length > 1 && !isRetake;
  const [isCropping, setIsCropping] = useState(false);
  const setEdit = (update: SetStateAction<PhotoEdit>): void => setValue('edit', update);
  const caption = form.isRestored ? 'This photo has not been sent yet' : 'Check that every line is sharp';
  const footer = isCropping ? (
    <CropControls edit={edit} onChange={setEdit} onDone={() => setIsCropping(false)} />
  ) : (
    <>
      <Row>
        <Button {...TOOL_BUTTON_PROPS} label="Retake" icon={Camera} onPress={discardPhoto} />
        <Button
          {...TOOL_BUTTON_PROPS}
          label="Turn"
          icon={RotateCw}
          onPress={() => setEdit(rotateClockwise)}
        />
        <Button {...TOOL_BUTTON_PROPS} label="Crop" icon={Crop} onPress={() => setIsCropping(true)} />
      </Row>
      {pageCount < MAX_DOCUMENT_PAGES && (
        <Button
          label="Add a page"
          icon={FilePlus}
          variant="secondary"
          shape="compact"
          onPress={form.startNextPage}
        />
      )}
      <RowGroup>
        {canChangeLocation && (
          <LocationPickerRow
            preposition="For"
            location={location}
            onChange={(id) => setValue('locationId', id)}
          />
        )}
        <JobRow values={values} setValue={setValue} />
      </RowGroup>
      <OpenJobButton
        propertyId={values.propertyId}
        jobNumber={values.jobNumber}
        onSelect={(number) => setValue('jobNumber', number)}
      />
      <ErrorNotice message={submit.error} />
      <Button
        label={pageCount === 1 ? 'Send receipt' : `Send ${pageCount} pages`}
        blockedReason={
          pageCount > MAX_DOCUMENT_PAGES ? `Send at most ${MAX_DOCUMENT_PAGES} pages` : undefined
        }
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={joinDetails(location.name, pageCount > 1 && `page ${pageCount}`)}
      layout="fill"
      footer={footer}
    >
      <PhotoStage caption={isCropping ? 'Tap where an edge should be, or trim below' : caption}>
        <CropPreview photo={photo} edit={edit} onChange={isCropping ? setEdit : undefined} />
      </PhotoStage>
      <UnsentPhotoGuard photoCount={pageCount} onDiscard={form.discardAllPhotos} />
    </Screen>
  );
}
