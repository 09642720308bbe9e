import type { ShelfLabel } from '@fti/domain/codes/shelf-label';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { Location } from '@fti/domain/rows/locations';
import { useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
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
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { DestinationBar } from './destination-bar';
import { NoSourceScreen } from './no-source-screen';
import {
  listDestinations,
  resolveTransferLines,
  suggestSource,
  summarizeTransfer,
  validateTransfer,
} from './transfer-values';
import { useTransferForm, type TransferParams } from './use-transfer-form';

function TransferForm({
  params,
  defaultSource,
}: {
  params: TransferParams;
  defaultSource: Location;
}): ReactNode {
  const snapshot = useSnapshot();
  const { values, setValue, submit, draftPrompt, clearForm } = useTransferForm(params, defaultSource.id);
  const source = snapshot.getRow('locations', values.sourceId) ?? defaultSource;
  const hasLines = values.lines.length > 0;

  function setDestination(destinationId: string | null, shelfCode: string | null): void {
    setValue('destinationId', destinationId);
    setValue('shelfCode', shelfCode);
  }

  /** Choosing the destination as the source swaps the two. */
  function setSource(sourceId: string): void {
    if (sourceId === values.destinationId) setDestination(values.sourceId, null);
    setValue('sourceId', sourceId);
  }

  /** A label in the source is the destination only of a transfer between its shelves. */
  function selectShelf({ locationId, code }: ShelfLabel): boolean {
    const isDestination =
      locationId === values.sourceId
        ? locationId === values.destinationId
        : listDestinations(snapshot).some(({ id }) => id === locationId);
    if (isDestination) setDestination(locationId, code);
    return isDestination;
  }

  const footer = (
    <>
      <ProductInputBar
        locationId={source.id}
        lines={values.lines}
        onShelf={selectShelf}
        onProduct={({ id }, quantity) => setValue('lines', (lines) => addStockLine(lines, id, quantity))}
      />
      <HiddenWhileTyping>
        <DestinationBar values={values} sourceName={source.name} onChange={setDestination} />
      </HiddenWhileTyping>
      <ErrorNotice message={submit.error} />
      <Button
        label={`Transfer ${summarizeTransfer(snapshot, values)}`}
        blockedReason={validateTransfer(snapshot, values)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title="Transfer"
      subtitle={addBackdatedTime(`From ${source.name}`, values.backdatedTo)}
      headerAction={clearForm && <ClearFormButton onClear={clearForm} />}
      footer={footer}
    >
      {draftPrompt && <DraftPromptSheet noun="transfer" prompt={draftPrompt} />}
      {listLocations(snapshot).length > 1 && (
        <RowGroup>
          <LocationPickerRow preposition="From" location={source} onChange={setSource} />
        </RowGroup>
      )}
      {hasLines ? (
        <StockLineEditor
          locationId={values.sourceId}
          resolvedLines={resolveTransferLines(snapshot, values)}
          onChange={(lines) => setValue('lines', lines)}
        />
      ) : (
        <EmptyState
          icon={ArrowLeftRight}
          title="What are you moving?"
          message="Scan each part, or search for it."
        />
      )}
      {hasLines && (
        <TextField
          label="Note (optional)"
          value={values.note}
          onChangeText={(note) => setValue('note', note)}
          maxLength={LIMITS.noteLength}
        />
      )}
    </Screen>
  );
}

export function TransferScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<TransferParams>();
  const ownDestination = snapshot.getRow('locations', params.to ?? '');
  const defaultSource = ownDestination
    ? suggestSource(snapshot, ownDestination.id, params.product)
    : getCurrentLocation(snapshot);
  if (defaultSource) return <TransferForm params={params} defaultSource={defaultSource} />;
  if (ownDestination) return <NoSourceScreen destination={ownDestination} />;
  return <NoLocationsScreen title="Transfer" />;
}
