import { LIMITS } from '@fti/domain/primitives/limits';
import type { Location } from '@fti/domain/rows/locations';
import { router, useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation, listLocations } from '@/data/queries/locations';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { ClearFormButton } from '@/shared/stock/clear-form-button';
import { DraftPromptSheet } from '@/shared/stock/draft-prompt-sheet';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { addBackdatedTime } from '@/shared/stock/stock-descriptions';
import { StockLineEditor } from '@/shared/stock/stock-line-editor';
import { addStockLine } from '@/shared/stock/stock-lines';
import type { StockForm } from '@/shared/stock/use-stock-form';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { ReturnNumberField, SupplierFields } from '../return-fields';
import {
  getSupplier,
  resolveReturnLines,
  summarizeReturn,
  validateReturn,
  type ReturnValues,
} from './return-values';
import { useReturnForm, type ReturnParams } from './use-return-form';
import { WarrantyLines } from './warranty-lines';

const TITLE = 'Return to supplier';

const SOURCE_OPTIONS: ChoiceOption<ReturnValues['source']>[] = [
  { value: 'stock', label: 'Unused stock' },
  { value: 'warranty', label: 'Warranty' },
];

const EMPTY_MESSAGES: Record<ReturnValues['source'], string> = {
  stock: 'Scan each part, or search for it. A return is no loss, and costs no points.',
  warranty: 'Scan or search for the failed part that you took out. No stock moves.',
};

function ReturnFields({ values, setValue }: Pick<StockForm<ReturnValues>, 'values' | 'setValue'>): ReactNode {
  const snapshot = useSnapshot();
  const lineProps = {
    resolvedLines: resolveReturnLines(snapshot, values),
    onChange: (lines: ReturnValues['lines']) => setValue('lines', lines),
  };
  return (
    <>
      {values.source === 'stock' ? (
        <StockLineEditor locationId={values.locationId} {...lineProps} />
      ) : (
        <WarrantyLines {...lineProps} />
      )}
      <SupplierFields
        supplier={getSupplier(snapshot, values)}
        onChange={(supplier) => setValue('supplier', supplier)}
      />
      <ReturnNumberField
        value={values.returnNumber}
        onChangeText={(text) => setValue('returnNumber', text)}
      />
      <TextField
        label="Note (optional)"
        value={values.note}
        onChangeText={(note) => setValue('note', note)}
        maxLength={LIMITS.noteLength}
      />
    </>
  );
}

function ReturnForm({
  params,
  defaultLocation,
}: {
  params: ReturnParams;
  defaultLocation: Location;
}): ReactNode {
  const snapshot = useSnapshot();
  const { values, setValue, submit, draftPrompt, clearForm } = useReturnForm(params, defaultLocation.id);
  const location = snapshot.getRow('locations', values.locationId) ?? defaultLocation;
  const footer = (
    <>
      <ProductInputBar
        locationId={location.id}
        lines={values.lines}
        onProduct={({ id }, quantity) => setValue('lines', (lines) => addStockLine(lines, id, quantity))}
      />
      <ErrorNotice message={submit.error} />
      <Button
        label={`Return ${summarizeReturn(snapshot, values)}`}
        blockedReason={validateReturn(snapshot, values)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={addBackdatedTime(`From ${location.name}`, values.backdatedTo)}
      headerAction={clearForm && <ClearFormButton onClear={clearForm} />}
      footer={footer}
    >
      {draftPrompt && <DraftPromptSheet noun="return" prompt={draftPrompt} />}
      <Choice
        label="What goes back"
        options={SOURCE_OPTIONS}
        value={values.source}
        onChange={(source) => setValue('source', source)}
      />
      {listLocations(snapshot).length > 1 && (
        <RowGroup>
          <LocationPickerRow
            preposition="From"
            location={location}
            onChange={(id) => setValue('locationId', id)}
          />
        </RowGroup>
      )}
      {values.lines.length > 0 ? (
        <ReturnFields values={values} setValue={setValue} />
      ) : (
        <EmptyState icon={Undo2} title="What goes back?" message={EMPTY_MESSAGES[values.source]} />
      )}
      {snapshot.listRows('supplier_returns').length > 0 && (
        <RowGroup>
          <ListRow title="Credits owed" subtitle="Earlier returns" onPress={() => router.push('/returns')} />
        </RowGroup>
      )}
    </Screen>
  );
}

export function ReturnScreen(): ReactNode {
  const params = useLocalSearchParams<ReturnParams>();
  const defaultLocation = getCurrentLocation(useSnapshot());
  if (!defaultLocation) return <NoLocationsScreen title={TITLE} />;
  return <ReturnForm params={params} defaultLocation={defaultLocation} />;
}
