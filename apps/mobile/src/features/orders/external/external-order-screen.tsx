import { describePacks } from '@fti/domain/orders/packs';
import { calculateValue, formatMoney, sumValues } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { useLocalSearchParams } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation } from '@/data/queries/locations';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { LineStepperRow } from '@/shared/stock/line-stepper-row';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { addStockLine, resolveStockLines, type StockLine } from '@/shared/stock/stock-lines';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { DetailRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { describeBinLevels } from '../order-text';
import { ReferenceField } from '../reference-field';
import { useExternalOrderForm, validateExternalOrder } from './use-external-order-form';

const TITLE = 'External order';

interface OrderedPartsProps {
  locationId: string;
  lines: StockLine[];
  onChange: (lines: StockLine[]) => void;
}

function OrderedParts({ locationId, lines, onChange }: OrderedPartsProps): ReactNode {
  const { currency } = useOrganization();
  const snapshot = useSnapshot();
  const resolvedLines = resolveStockLines(snapshot, locationId, lines);
  if (resolvedLines.length === 0) {
    return (
      <EmptyState
        icon={Truck}
        title="What was ordered?"
        message="Add the parts of an order that you placed elsewhere, so it can be received here."
      />
    );
  }
  const total = sumValues(
    resolvedLines.map(({ line, product }) => calculateValue(line.qty, product.unit_cost)),
  );
  return (
    <RowGroup>
      {resolvedLines.map(({ line, product, bins: [bin] }) => (
        <LineStepperRow
          key={line.productId}
          title={product.name}
          detail={joinDetails(
            bin ? describeBinLevels(bin) : 'Not stocked here yet',
            describePacks(snapshot, product, line.qty),
          )}
          line={line}
          lines={lines}
          onChange={onChange}
        />
      ))}
      <DetailRow label="At catalog cost" value={formatMoney(total, currency)} />
    </RowGroup>
  );
}

function ExternalOrderForm({ defaultLocation }: { defaultLocation: Location }): ReactNode {
  const { values, setValue, submit } = useExternalOrderForm(defaultLocation.id);
  const location = useSnapshot().getRow('locations', values.locationId) ?? defaultLocation;
  const addPart = (productId: string, quantity: number): void =>
    setValue('lines', (lines) => addStockLine(lines, productId, quantity));

  function discardEdits(): void {
    setValue('locationId', defaultLocation.id);
    setValue('reference', '');
    setValue('lines', []);
  }

  const hasEdits = values.lines.length > 0 || values.reference !== '' || location.id !== defaultLocation.id;
  const footer = (
    <>
      <ProductInputBar
        locationId={location.id}
        lines={values.lines}
        onProduct={({ id }, quantity) => addPart(id, quantity)}
      />
      <ErrorNotice message={submit.error} />
      <Button
        label={`Save order for ${location.name}`}
        blockedReason={validateExternalOrder(values)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <RestoredEditsNotice hasEdits={hasEdits} onDiscard={discardEdits} />
      <RowGroup>
        <LocationPickerRow
          preposition="Deliver to"
          location={location}
          onChange={(locationId) => setValue('locationId', locationId)}
        />
      </RowGroup>
      <OrderedParts
        locationId={location.id}
        lines={values.lines}
        onChange={(lines) => setValue('lines', lines)}
      />
      <ReferenceField
        value={values.reference}
        onChangeText={(reference) => setValue('reference', reference)}
      />
    </Screen>
  );
}

export function ExternalOrderScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ location?: string }>();
  const location = snapshot.getRow('locations', params.location ?? '') ?? getCurrentLocation(snapshot);
  if (location) return <ExternalOrderForm defaultLocation={location} />;
  return <NoLocationsScreen title={TITLE} />;
}
