import { findProductBins } from '@fti/domain/ledger/bins';
import { describePartQuantity } from '@fti/domain/orders/request-descriptions';
import {
  formatQuantity,
  parseDecimal,
  sumQuantities,
  validateQuantity,
} from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Location } from '@fti/domain/rows/locations';
import { appendUnit, convertQuantity } from '@fti/domain/rows/unit-conversion';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getCurrentLocation, listLocations } from '@/data/queries/locations';
import { JobPickerRow } from '@/shared/pickers/job-picker';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { OpenRequests } from '@/shared/requests/request-row';
import { SharedStock } from '@/shared/requests/shared-stock';
import { NoLocationsState } from '@/shared/stock/no-locations-state';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { useShowToast } from '@/ui/toast';

const TITLE = 'Request a part';

interface RequestValues {
  locationId: string;
  qty: number;
  jobNumber: string | null;
  isUrgent: boolean;
}

interface RequestFormProps {
  product: Product;
  defaultLocation: Location;
  /** From the link that opened the form. They replace those of a draft. */
  linkedValues: Partial<RequestValues>;
}

function RequestForm({ product, defaultLocation, linkedValues }: RequestFormProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const findLocation = (id: string): Location => snapshot.getRow('locations', id) ?? defaultLocation;
  const { values, setValue, submit } = useDraftForm<RequestValues>({
    draftKey: `request.${product.id}`,
    createInitialValues: (savedValues) => ({
      ...(savedValues ?? { locationId: defaultLocation.id, qty: 1, jobNumber: null, isUrgent: false }),
      ...linkedValues,
    }),
    validate: ({ qty }) => validateQuantity(qty, 'positive'),
    async onSubmit({ locationId, qty, jobNumber, isUrgent }, draft) {
      await submitCommand(
        {
          kind: 'request_part',
          client_id: draft.clientId,
          location_id: findLocation(locationId).id,
          product_id: product.id,
          qty,
          job_number: jobNumber,
          is_urgent: isUrgent,
        },
        draft.key,
      );
      navigateBack();
      showToast({ message: `Requested ${describePartQuantity(snapshot, product.id, qty)}` });
    },
  });
  const location = findLocation(values.locationId);
  const onHand = sumQuantities(findProductBins(snapshot, location.id, product.id).map((bin) => bin.quantity));
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button
        label={`Request ${appendUnit(snapshot, product.id, formatQuantity(values.qty))} for ${location.name}`}
        blockedReason={product.archived ? 'This part is archived' : undefined}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Column gap="lg">
        <RowGroup>
          <ListRow title={product.name} subtitle={product.sku} />
          <ListRow
            title="How many"
            subtitle={`${formatQuantity(onHand)} on hand`}
            trailing={
              <Stepper label={product.name} value={values.qty} onChange={(qty) => setValue('qty', qty)} />
            }
          />
          {listLocations(snapshot).length > 1 && (
            <LocationPickerRow
              preposition="For"
              location={location}
              onChange={(id) => setValue('locationId', id)}
            />
          )}
          <JobPickerRow
            selectedNumber={values.jobNumber}
            onSelect={({ number }) => setValue('jobNumber', number)}
            onClear={() => setValue('jobNumber', null)}
          />
          <CheckboxRow
            title="Needed today"
            subtitle="Goes to the top of the managers' list"
            isChecked={values.isUrgent}
            onChange={(isUrgent) => setValue('isUrgent', isUrgent)}
          />
        </RowGroup>
        {values.isUrgent && isOffline && (
          <Notice
            tone="warning"
            title="Nobody sees this until you have a signal"
            message="It is sent by itself then."
          />
        )}
      </Column>
      <OpenRequests productId={product.id} />
      {snapshot.actor.role === 'technician' && <SharedStock isOptional product={product} />}
    </Screen>
  );
}

/** `qty` is in the unit of `product`, which may have been replaced since. */
type RequestParams = Partial<Record<'product' | 'location' | 'qty' | 'job', string>>;

export function NewRequestScreen(): ReactNode {
  const snapshot = useSnapshot();
  const {
    product: productId = '',
    location: locationId,
    qty = '',
    job,
  } = useLocalSearchParams<RequestParams>();
  const product = getCurrentRow(snapshot, 'products', productId);
  const defaultLocation = getCurrentLocation(snapshot);
  if (!product) return <MissingScreen subject="part" />;
  if (!defaultLocation) {
    return (
      <Screen title={TITLE}>
        <NoLocationsState />
      </Screen>
    );
  }
  const quantity = parseDecimal(qty);
  const linkedValues = {
    ...(locationId && { locationId }),
    ...(quantity > 0 && { qty: convertQuantity(snapshot, quantity, productId, product.id) }),
    ...(job && { jobNumber: job }),
  };
  return (
    <RequestForm
      key={product.id}
      product={product}
      defaultLocation={defaultLocation}
      linkedValues={linkedValues}
    />
  );
}
