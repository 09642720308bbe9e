export const receiptCommands = {};
