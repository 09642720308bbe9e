import type { barcodeCommands } from '@fti/domain/commands/barcodes/index';
import { field, type PayloadSchemas } from './field';

export const barcodeSchemas: PayloadSchemas<typeof barcodeCommands> = {
  link_barcode: { product_id: field.id, barcode: field.barcode, pack_quantity: field.number },
  unlink_barcode: { product_id: field.id, barcode: field.barcode },
};
