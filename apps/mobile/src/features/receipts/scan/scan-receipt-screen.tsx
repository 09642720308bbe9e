import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Screen } from '@/ui/screen';
import { CaptureStep } from './capture-step';
import { SendStep } from './send-step';
import { useScanForm } from './use-scan-form';

/** `location` is where the parts go, and `property` where they were used. `retake` is the receipt whose photo to replace. */
type ScanReceiptParams = Partial<Record<'location' | 'property' | 'retake', string>>;

export function ScanReceiptScreen(): ReactNode {
  const params = useLocalSearchParams<ScanReceiptParams>();
  const retakenReceipt = useSnapshot().getRow('receipts', params.retake ?? '');
  const form = useScanForm(retakenReceipt, {
    locationId: retakenReceipt?.location_id ?? params.location ?? '',
    propertyId: params.property ?? null,
  });
  const { location, photo } = form;
  const title = retakenReceipt ? 'Retake Receipt' : 'Scan Receipt';
  if (!location) return <NoLocationsScreen title={title} />;
  if (form.isLoading)
    return (
      <Screen title={title} subtitle={location.name}>
        {null}
      </Screen>
    );
  if (!photo) return <CaptureStep title={title} subtitle={location.name} onPhoto={form.keepPhoto} />;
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
