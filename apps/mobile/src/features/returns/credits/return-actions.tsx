import { validateLoss } from '@fti/domain/commands/returns/return-loss';
import { validateUndoable } from '@fti/domain/commands/returns/undo-return';
import { formatMoney } from '@fti/domain/primitives/money';
import {
  calculateCreditedAmount,
  calculateUncreditedAmount,
  getReturnStatus,
} from '@fti/domain/returns/supplier-return';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { SCORE_WINDOW_DAYS } from '@fti/domain/score/window';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { OnlineCommandButton, OnlineCommandSheet } from '@/shared/online-command';
import { Button } from '@/ui/button';
import { CreditSheet } from '@/shared/returns/credit-sheet';

interface ReturnProps {
  supplierReturn: SupplierReturn;
}

function OwedActions({ supplierReturn }: ReturnProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const isOffline = useIsOffline();
  const [isCrediting, setIsCrediting] = useState(false);
  const amountText = formatMoney(calculateUncreditedAmount(supplierReturn), currency);
  const locationName = describeLocation(snapshot, supplierReturn.location_id);
  return (
    <>
      {!isOffline && validateLoss(supplierReturn) === undefined && (
        <OnlineCommandButton
          command={{
            kind: 'record_return_loss',
            return_id: supplierReturn.id,
            seen_credited_amount: calculateCreditedAmount(supplierReturn),
          }}
          label={`Record ${amountText} as a loss`}
          message={`It enters today's Losses report, and the score of ${locationName} for ${SCORE_WINDOW_DAYS} days. No stock moves.`}
          successMessage={`${amountText} recorded as a loss`}
        />
      )}
      <Button
        label="Record credit"
        blockedReason={isOffline ? 'Recording a credit needs a connection' : undefined}
        onPress={() => setIsCrediting(true)}
      />
      {isCrediting && <CreditSheet supplierReturn={supplierReturn} onClose={() => setIsCrediting(false)} />}
    </>
  );
}

/** Returns a manager's footer, or null when the return is settled for good. */
export function renderReturnActions(supplierReturn: SupplierReturn): ReactNode {
  const status = getReturnStatus(supplierReturn);
  if (status === 'owed') return <OwedActions supplierReturn={supplierReturn} />;
  if (status !== 'closed' && status !== 'lost') return null;
  return (
    <OnlineCommandButton
      command={{ kind: 'reopen_return', return_id: supplierReturn.id }}
      label="Reopen return"
      message={
        status === 'lost'
          ? 'The loss leaves the score and the Losses report, and the credit is owed again.'
          : 'What was not credited is owed again.'
      }
      successMessage="Return reopened"
    />
  );
}

/** Shows only while the member can undo the return. It works offline on a device that holds its movements. */
export function UndoButton({ supplierReturn }: ReturnProps): ReactNode {
  const { actor } = useSnapshot();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAllowed = actor.role === 'manager' || actor.memberId === supplierReturn.member_id;
  if (!isAllowed || validateUndoable(supplierReturn)) return null;
  const stockText = supplierReturn.source === 'stock' ? 'The parts go back in stock, and no' : 'No';
  return (
    <>
      <Button label="Undo return" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <OnlineCommandSheet
          command={{ kind: 'undo_return', return_id: supplierReturn.id }}
          label="Undo return"
          message={`For a return that never happened. ${stockText} credit is owed.`}
          successMessage="Return undone"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
