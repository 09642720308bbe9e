import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { field } from './field';

export const serialEntriesField = field
  .list<SerialEntry>({ product_id: field.id, serial_number: field.barcode })
  .optional();
