import { capitalizeText } from '@fti/domain/primitives/text';
import { DOCUMENT_KINDS } from '@fti/domain/receipts/reading';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import type { DocumentKind } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import type { DraftForm } from '@/data/hooks/use-draft-form';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/panel';
import { adaptLinesToKind } from './document-values';
import type { ReviewValues } from './review-values';

const KIND_OPTIONS = DOCUMENT_KINDS.map((value) => ({
  value,
  label: capitalizeText(getDocumentName(value)),
}));

/** Corrects the kind that was read. */
export function KindSection({
  values,
  setValue,
}: Pick<DraftForm<ReviewValues>, 'values' | 'setValue'>): ReactNode {
  function changeKind(kind: DocumentKind): void {
    setValue('lines', adaptLinesToKind(values, kind));
    setValue('documentKind', kind);
  }

  return (
    <Section title="Kind of document">
      <Choice
        label="Kind of document"
        layout="wrap"
        options={KIND_OPTIONS}
        value={values.documentKind}
        onChange={changeKind}
      />
    </Section>
  );
}
