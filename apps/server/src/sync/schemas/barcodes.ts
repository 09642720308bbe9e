import type { barcodeCommands } from '@fti/domain/commands/barcodes/index';
import { barcodeField, idField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const barcodeSchemas: PayloadSchemas<typeof barcodeCommands> = {
  link_barcode: { product_id: idField, barcode: barcodeField, pack_quantity: numberField },
  unlink_barcode: { product_id: idField, barcode: barcodeField },
};
