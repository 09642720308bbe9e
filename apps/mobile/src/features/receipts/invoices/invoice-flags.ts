import type { InvoiceFlag } from '@fti/domain/wire/receipts';

export const FLAG_LABELS: Record<InvoiceFlag, string> = {
  repeated: 'Billed twice',
  unreceived: 'Not received',
  price: 'Higher price',
};
