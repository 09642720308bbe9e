import { calculateMissingValue } from '@fti/domain/fleet/request-attention';
import { describeMissingLines } from '@fti/domain/orders/request-descriptions';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatMoney } from '@fti/domain/primitives/money';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { SETTLEMENTS, type HandoverAnswer, type Settlement } from '@fti/domain/rows/handovers';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface SettlementText {
  label: string;
  effect: string;
  buttonLabel: string;
}

function useSettlementTexts(answer: HandoverAnswer): Record<Settlement, SettlementText> {
  const snapshot = useSnapshot();
  const van = describeLocation(snapshot, answer.location_id);
  const source = describeLocation(snapshot, answer.source_location_id);
  const value = formatMoney(calculateMissingValue(answer), useOrganization().currency);
  return {
    never_left: {
      label: 'Never left',
      effect: `The parts go back to the books of ${source}. Nobody loses points, and a pick list owes them again.`,
      buttonLabel: `Put back in ${source}`,
    },
    lost: {
      label: 'Lost on the way',
      effect: `The parts leave the books of ${van}, and a pick list owes them again. The loss of ${value} counts against ${source}.`,
      buttonLabel: `Record a loss at ${source}`,
    },
    arrived: {
      label: 'It did arrive',
      effect: `The parts stay on the books of ${van}.`,
      buttonLabel: `Leave on ${van}`,
    },
  };
}

export function SettleSheet({ answer, onClose }: { answer: HandoverAnswer; onClose: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const texts = useSettlementTexts(answer);
  const [settlement, setSettlement] = useState<Settlement>('never_left');
  const [note, setNote] = useState('');
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'settle_handover',
      handover_id: answer.id,
      seen_answered_at: answer.answered_at,
      settlement,
      note,
    },
    'Settled the handover',
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button isIrreversible label={texts[settlement].buttonLabel} {...buttonProps} />
    </>
  );
  return (
    <Sheet title="What happened to the parts?" onClose={onClose} footer={footer}>
      <Text variant="label">{describeMissingLines(snapshot, answer)}</Text>
      <Choice
        label="What happened"
        layout="wrappingSegments"
        options={SETTLEMENTS.map((value) => ({ value, label: texts[value].label }))}
        value={settlement}
        onChange={setSettlement}
      />
      <Text variant="detail" color="muted">
        {texts[settlement].effect}
      </Text>
      <TextField
        label="Note for the technician (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
      />
    </Sheet>
  );
}
