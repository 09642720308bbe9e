import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { getReturnStatus } from '@fti/domain/returns/supplier-return';
import type { ReturnCredit, SupplierReturn } from '@fti/domain/rows/returns';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { CorrectionSheet } from '@/shared/returns/credit-sheet';

/** The credits of a return, with those that were corrected. A manager taps a current one to correct it. */
export function CreditList({ supplierReturn }: { supplierReturn: SupplierReturn }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const [correctedCredit, setCorrectedCredit] = useState<ReturnCredit>();
  const { credits } = supplierReturn;
  if (credits.length === 0) return null;
  const canCorrect =
    snapshot.actor.role === 'manager' && !['lost', 'undone'].includes(getReturnStatus(supplierReturn));
  return (
    <Section title="Credits">
      <RowGroup>
        {credits.map((credit) => {
          const { id, amount, credited_at, member_id, receipt_id, replaced_by } = credit;
          const isCurrent = replaced_by === null && amount > 0;
          return (
            <ListRow
              key={id}
              title={amount > 0 ? formatMoney(amount, currency) : 'Credit removed'}
              subtitle={joinDetails(
                formatDate(credited_at),
                getMemberName(snapshot, member_id),
                receipt_id && 'on a receipt',
              )}
              actionIcon={Pencil}
              onPress={canCorrect && isCurrent ? () => setCorrectedCredit(credit) : undefined}
            >
              {replaced_by !== null && <Badge label="Corrected, no longer counts" />}
            </ListRow>
          );
        })}
      </RowGroup>
      {correctedCredit && (
        <CorrectionSheet
          returnId={supplierReturn.id}
          credit={correctedCredit}
          onClose={() => setCorrectedCredit(undefined)}
        />
      )}
    </Section>
  );
}
