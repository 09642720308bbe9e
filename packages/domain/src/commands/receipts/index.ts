import { acceptReceipt } from './accept-receipt';

export const receiptCommands = { accept_receipt: acceptReceipt };
