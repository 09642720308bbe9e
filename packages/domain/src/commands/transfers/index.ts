import { transfer } from './transfer';

export const transferCommands = { transfer };
