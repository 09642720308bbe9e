import { LIMITS } from '@fti/domain/primitives/limits';
import type { ReactNode } from 'react';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/panel';
import { TextField } from '@/ui/text-field';

const REASON_OPTIONS = ['Not a receipt', 'Sent twice', 'No parts on it', 'A refund'].map((label) => ({
  value: label,
  label,
}));

export function NoPartsReason({
  reason,
  onChange,
}: {
  reason: string;
  onChange: (reason: string) => void;
}): ReactNode {
  return (
    <Section title="Nothing to add to stock?">
      <Choice
        label="Common reasons"
        layout="wrap"
        options={REASON_OPTIONS}
        value={reason}
        onChange={onChange}
      />
      <TextField label="Reason" value={reason} onChangeText={onChange} maxLength={LIMITS.noteLength} />
    </Section>
  );
}
