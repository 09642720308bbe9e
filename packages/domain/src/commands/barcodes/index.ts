import { linkBarcode } from './link-barcode';
import { unlinkBarcode } from './unlink-barcode';

export const barcodeCommands = { link_barcode: linkBarcode, unlink_barcode: unlinkBarcode };
