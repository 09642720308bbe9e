import { DEFAULT_SHELF_CODE, normalizeShelfCode } from '@fti/domain/codes/shelf-code';
import { findProductBins } from '@fti/domain/ledger/bins';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import type { Location } from '@fti/domain/rows/locations';
import { useLocalSearchParams } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getCurrentLocation } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { pickChangedFields } from '@/shared/changed-fields';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { useShowToast } from '@/ui/toast';
import { BinFields, parseLevels, validateBinTexts, type BinTexts } from './bin-fields';

const TITLE = 'New bin';
const DEFAULT_TEXTS: BinTexts = { code: DEFAULT_SHELF_CODE, minimum: '', maximum: '', openingStock: '' };

interface NewBinValues extends BinTexts {
  locationId: string;
  productId: string;
}

function validateNewBin(snapshot: Snapshot, values: NewBinValues): string | undefined {
  if (!snapshot.getRow('products', values.productId)) return 'Choose a part';
  const code = normalizeShelfCode(values.code);
  const exists = findProductBins(snapshot, values.locationId, values.productId).some(
    (bin) => !bin.archived && bin.code === code,
  );
  if (exists) return 'That shelf already has a bin for this part';
  return validateBinTexts(values);
}

function NewBinForm({
  defaultLocation,
  productId,
}: {
  defaultLocation: Location;
  productId: string;
}): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [isPicking, setIsPicking] = useState(false);
  const defaultValues: NewBinValues = { ...DEFAULT_TEXTS, locationId: defaultLocation.id, productId };
  const { values, setValue, submit } = useDraftForm<NewBinValues>({
    draftKey: `new-bin.${defaultLocation.id}.${productId}`,
    createInitialValues: (savedValues) => savedValues ?? defaultValues,
    validate: (submitted) => validateNewBin(snapshot, submitted),
    async onSubmit(submitted, draft) {
      const opening_qty = parseOptionalDecimal(submitted.openingStock) ?? 0;
      const code = normalizeShelfCode(submitted.code);
      const lines = [{ product_id: submitted.productId, code, ...parseLevels(submitted), opening_qty }];
      await submitCommand(
        { kind: 'set_bins', client_id: draft.clientId, location_id: submitted.locationId, lines },
        draft.key,
      );
      navigateBack();
      showToast({ message: `Added a bin on shelf ${code}` });
    },
  });
  const location = snapshot.getRow('locations', values.locationId) ?? defaultLocation;
  const product = snapshot.getRow('products', values.productId);
  const editedNames = Object.keys(pickChangedFields(defaultValues, values)) as (keyof NewBinValues)[];

  function discardEdits(): void {
    for (const name of editedNames) setValue(name, defaultValues[name]);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={`Add bin to ${location.name}`}
          blockedReason={validateNewBin(snapshot, values)}
          onPress={submit.run}
        />
      }
    >
      <RestoredEditsNotice hasEdits={editedNames.length > 0} onDiscard={discardEdits} />
      <ErrorNotice message={submit.error} />
      <RowGroup>
        <LocationPickerRow
          preposition="In"
          location={location}
          onChange={(locationId) => setValue('locationId', locationId)}
        />
        <ListRow
          icon={PackageSearch}
          title={product?.name ?? 'Find the part'}
          subtitle={product?.sku}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <BinFields
        asksOpeningStock
        texts={values}
        shelfHint="The label on the shelf, like A1"
        onChange={setValue}
      />
      {isPicking && (
        <ProductPicker
          locationId={location.id}
          onSelect={({ id }) => setValue('productId', id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

export function NewBinScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { location: locationId = '', product: productId = '' } = useLocalSearchParams<{
    location?: string;
    product?: string;
  }>();
  const location = snapshot.getRow('locations', locationId) ?? getCurrentLocation(snapshot);
  if (location) return <NewBinForm defaultLocation={location} productId={productId} />;
  return <NoLocationsScreen title={TITLE} />;
}
