import { LIMITS } from '@fti/domain/primitives/limits';
import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount, trimToNull } from '@fti/domain/primitives/text';
import type { BillingDetail } from '@fti/domain/wire/billing';
import { useState, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { describeTarget } from './billing-text';
import { listShownLines } from './use-job-detail';

interface MarkBilledSheetProps {
  /** As the manager saw it when the sheet opened. */
  detail: BillingDetail;
  onClose: () => void;
}

export function MarkBilledSheet({ detail, onClose }: MarkBilledSheetProps): ReactNode {
  const { currency } = useOrganization();
  const [invoiceNumber, setInvoiceNumber] = useState('');
  const { target, unbilled_lines } = detail;
  const shownLines = listShownLines(detail);
  const targetName = describeTarget({ ...detail, ...target });
  const totalText = formatMoney(sumAmounts(shownLines), currency);
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'mark_billed',
      ...target,
      invoice_number: trimToNull(invoiceNumber),
      lines: unbilled_lines.map(({ product_id, unit_price, serial_numbers, charges }) => ({
        product_id,
        unit_price,
        serial_numbers,
        charges,
      })),
    },
    `${targetName} is marked billed`,
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={`Mark ${totalText} billed`} {...buttonProps} />
    </>
  );
  return (
    <Sheet title="Mark billed" footer={footer} onClose={onClose}>
      <Text>{`${targetName}: ${formatCount(shownLines.length, 'part')}, ${totalText}`}</Text>
      <TextField
        label="Invoice number"
        hint="Optional. You can find the job by it under Billed."
        value={invoiceNumber}
        onChangeText={setInvoiceNumber}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={LIMITS.codeLength}
      />
    </Sheet>
  );
}
