import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { joinDetails } from '@fti/domain/primitives/text';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { JobPartsRow } from '@/shared/installations/job-parts-row';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useFileIntake } from '../use-file-intake';
import { CaptureStep } from './capture-step';
import { SendStep } from './send-step';
import { UnsentPhotoGuard } from './unsent-photo-guard';
import { useScanForm, type ScanForm } from './use-scan-form';

/** `location` is where the parts go, and `property` and `job` where they were used. `retake` is the receipt whose photo to replace. */
type ScanReceiptParams = Partial<Record<'location' | 'property' | 'job' | 'retake', string>>;

/** `receiptId` is the receipt that is being retaken. */
function FileControls({ form, receiptId }: { form: ScanForm; receiptId: string | undefined }): ReactNode {
  const { choosePdfs, element } = useFileIntake(
    {
      receipt_id: receiptId,
      location_id: form.location?.id,
      property_id: form.values.propertyId ?? undefined,
      job_number: form.values.jobNumber ?? undefined,
    },
    ([firstId, secondId]) => (firstId && !secondId ? form.openReceipt(firstId) : router.replace('/receipts')),
  );
  return (
    <>
      {element}
      <Button label="Choose a PDF" icon={FileText} variant="secondary" shape="compact" onPress={choosePdfs} />
    </>
  );
}

export function ScanReceiptScreen(): ReactNode {
  const params = useLocalSearchParams<ScanReceiptParams>();
  const retakenReceipt = useSnapshot().getRow('receipts', params.retake ?? '');
  const form = useScanForm(retakenReceipt, {
    locationId: retakenReceipt?.location_id ?? params.location ?? '',
    propertyId: params.property ?? null,
    jobNumber: normalizeJobNumber(params.job),
  });
  const { location, photo } = form;
  const title = retakenReceipt ? 'Retake receipt' : 'Scan Receipt';
  if (!location) return <NoLocationsScreen title={title} />;
  if (form.isLoading)
    return (
      <Screen title={title} subtitle={location.name}>
        {null}
      </Screen>
    );
  if (!photo) {
    const { jobNumber, propertyId } = form.values;
    const pageCount = form.values.earlierPages.length;
    const subtitle = joinDetails(location.name, pageCount > 0 && `page ${pageCount + 1}`);
    return (
      <CaptureStep title={title} subtitle={subtitle} onPhotos={form.keepPhotos}>
        {jobNumber && <JobPartsRow jobNumber={jobNumber} propertyId={propertyId ?? undefined} />}
        {pageCount === 0 ? (
          <FileControls form={form} receiptId={retakenReceipt?.id} />
        ) : (
          <>
            <Button label="No more pages" variant="secondary" shape="compact" onPress={form.showLastPage} />
            <UnsentPhotoGuard photoCount={pageCount} onDiscard={form.discardAllPhotos} />
          </>
        )}
      </CaptureStep>
    );
  }
  return (
    <SendStep
      title={title}
      form={form}
      photo={photo}
      location={location}
      isRetake={retakenReceipt !== undefined}
    />
  );
}
