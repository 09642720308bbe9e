import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listKits } from '@/data/queries/kits';
import { listLocations } from '@/data/queries/locations';
import { JobPartsRow } from '@/shared/installations/job-parts-row';
import { SaveKitButton } from '@/shared/kits/save-kit-button';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { ConfirmIssueButton } from '@/shared/serial-numbers/confirm-issue-button';
import { SerialNumberSection } from '@/shared/serial-numbers/serial-number-section';
import type { SerialNumberField } from '@/shared/serial-numbers/use-serial-entry';
import { ClearFormButton } from '@/shared/stock/clear-form-button';
import { DraftPromptSheet } from '@/shared/stock/draft-prompt-sheet';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { addBackdatedTime } from '@/shared/stock/stock-descriptions';
import { StockLineEditor } from '@/shared/stock/stock-line-editor';
import { addStockLine, type StockLine } from '@/shared/stock/stock-lines';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { DestinationBar } from './destination-bar';
import type { Destination } from './destinations';
import {
  listLineQuantities,
  resolveIssueLines,
  suggestLocation,
  summarizeIssue,
  validateIssue,
} from './issue-values';
import { KitButton } from './kit-button';
import { OtherDrafts } from './other-drafts';
import { SuggestedParts } from './suggested-parts';
import { useIssueForm } from './use-issue-form';

const TITLE = 'Issue Parts';

function IssueForm({ defaultLocation }: { defaultLocation: Location }): ReactNode {
  const snapshot = useSnapshot();
  const { values, setValue, submit, draft, draftPrompt, clearForm } = useIssueForm(defaultLocation.id);
  const location = snapshot.getRow('locations', values.locationId) ?? defaultLocation;
  const hasLines = values.lines.length > 0;
  const addProduct = (product: Product, quantity = 1): void =>
    setValue('lines', (lines) => addStockLine(lines, product.id, quantity));
  const jobNumber = normalizeJobNumber(values.jobNumber);
  const serialField: SerialNumberField = {
    quantities: listLineQuantities(values),
    entries: values.serialNumbers,
    onChange: (entries) => setValue('serialNumbers', entries),
  };

  /** Each new line goes to the top, so the last is added first. */
  function addKitLines(kitLines: StockLine[]): void {
    setValue('lines', (lines) =>
      kitLines.reduceRight((result, { productId, qty }) => addStockLine(result, productId, qty), lines),
    );
  }

  function setDestination(destination: Destination): void {
    setValue('property', destination.property);
    setValue('jobNumber', destination.jobNumber);
  }

  const footer = (
    <>
      <ProductInputBar locationId={location.id} lines={values.lines} onProduct={addProduct}>
        {listKits(snapshot).length > 0 && <KitButton location={location} onAdd={addKitLines} />}
      </ProductInputBar>
      <HiddenWhileTyping>
        <DestinationBar
          value={{ property: values.property, jobNumber: jobNumber ?? '' }}
          onChange={setDestination}
        />
      </HiddenWhileTyping>
      <ErrorNotice message={submit.error} />
      <ConfirmIssueButton
        field={serialField}
        verb="Issue"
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
      <OtherDrafts draftKey={draft.key} />
      {jobNumber && (
        <JobPartsRow
          jobNumber={jobNumber}
          propertyId={getCurrentRow(snapshot, 'properties', values.property ?? '')?.id}
        />
      )}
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
          jobNumber={jobNumber}
          resolvedLines={resolveIssueLines(snapshot, values)}
          onChange={(lines) => setValue('lines', lines)}
        />
      )}
      <SerialNumberSection field={serialField} />
      <SuggestedParts
        location={location}
        addedIds={values.lines.map(({ productId }) => productId)}
        onAdd={addProduct}
      />
      {hasLines && (
        <>
          <TextField
            label="Note (optional)"
            value={values.note}
            onChangeText={(note) => setValue('note', note)}
            maxLength={LIMITS.noteLength}
          />
          {values.lines.length > 1 && <SaveKitButton quantities={serialField.quantities} />}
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
