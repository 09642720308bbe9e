import { LIMITS } from '@fti/domain/primitives/limits';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { ClearFormButton } from '@/shared/stock/clear-form-button';
import { DraftPromptSheet } from '@/shared/stock/draft-prompt-sheet';
import { JobNumberField } from '@/shared/stock/job-number-field';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { addBackdatedTime } from '@/shared/stock/stock-descriptions';
import { StockLineEditor } from '@/shared/stock/stock-line-editor';
import { addStockLine } from '@/shared/stock/stock-lines';
import { Button } from '@/ui/button';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { resolveIssueLines, suggestLocation, summarizeIssue, validateIssue } from './issue-values';
import { PropertyBar } from './property-bar';
import { SuggestedParts } from './suggested-parts';
import { useIssueForm } from './use-issue-form';

const TITLE = 'Issue Parts';

function IssueForm({ defaultLocation }: { defaultLocation: Location }): ReactNode {
  const snapshot = useSnapshot();
  const { values, setValue, submit, draftPrompt, clearForm } = useIssueForm(defaultLocation.id);
  const location = snapshot.getRow('locations', values.locationId) ?? defaultLocation;
  const hasLines = values.lines.length > 0;
  const addProduct = (product: Product, quantity = 1): void =>
    setValue('lines', (lines) => addStockLine(lines, product.id, quantity));
  const footer = (
    <>
      <ProductInputBar locationId={location.id} lines={values.lines} onProduct={addProduct} />
      <HiddenWhileTyping>
        <PropertyBar value={values.property} onChange={(property) => setValue('property', property)} />
      </HiddenWhileTyping>
      <ErrorNotice message={submit.error} />
      <Button
        label={`Issue ${summarizeIssue(snapshot, values)}`}
        blockedReason={validateIssue(snapshot, values)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={addBackdatedTime(location.name, values.backdatedTo)}
      headerAction={clearForm && <ClearFormButton onClear={clearForm} />}
      footer={footer}
    >
      {draftPrompt && <DraftPromptSheet noun="issue" prompt={draftPrompt} />}
      {listLocations(snapshot).length > 1 && (
        <RowGroup>
          <LocationPickerRow
            preposition="From"
            location={location}
            onChange={(locationId) => setValue('locationId', locationId)}
          />
        </RowGroup>
      )}
      {hasLines && (
        <StockLineEditor
          locationId={values.locationId}
          resolvedLines={resolveIssueLines(snapshot, values)}
          onChange={(lines) => setValue('lines', lines)}
        />
      )}
      <SuggestedParts
        location={location}
        addedIds={values.lines.map(({ productId }) => productId)}
        onAdd={addProduct}
      />
      {hasLines && (
        <>
          <JobNumberField
            value={values.jobNumber}
            onChangeText={(jobNumber) => setValue('jobNumber', jobNumber)}
          />
          <TextField
            label="Note (optional)"
            value={values.note}
            onChangeText={(note) => setValue('note', note)}
            maxLength={LIMITS.noteLength}
          />
        </>
      )}
    </Screen>
  );
}

export function IssueScreen(): ReactNode {
  const { product } = useLocalSearchParams<{ product?: string }>();
  const defaultLocation = suggestLocation(useSnapshot(), product);
  if (defaultLocation) return <IssueForm defaultLocation={defaultLocation} />;
  return <NoLocationsScreen title={TITLE} />;
}
