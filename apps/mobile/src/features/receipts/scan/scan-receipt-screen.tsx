import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation } from '@/data/queries/locations';
import type { SourcePhoto } from '@/device/photos/photo';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { CaptureStep } from './capture-step';
import { SendStep } from './send-step';

/** `location` is where the parts go. `retake` is the receipt whose photo to replace. */
type ScanReceiptParams = Partial<Record<'location' | 'retake', string>>;

export function ScanReceiptScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<ScanReceiptParams>();
  const retakenReceipt = snapshot.getRow('receipts', params.retake ?? '');
  const [locationId, setLocationId] = useState(retakenReceipt?.location_id ?? params.location ?? '');
  const [propertyId, setPropertyId] = useState(retakenReceipt?.property_id ?? null);
  const [photo, setPhoto] = useState<SourcePhoto>();
  const location = snapshot.getRow('locations', locationId) ?? getCurrentLocation(snapshot);
  const title = retakenReceipt ? 'Retake Receipt' : 'Scan Receipt';
  if (!location) return <NoLocationsScreen title={title} />;
  if (!photo) return <CaptureStep title={title} subtitle={location.name} onPhoto={setPhoto} />;
  return (
    <SendStep
      title={title}
      photo={photo}
      location={location}
      propertyId={propertyId}
      retakenReceipt={retakenReceipt}
      onLocationChange={setLocationId}
      onPropertyChange={setPropertyId}
      onDiscard={() => setPhoto(undefined)}
    />
  );
}
