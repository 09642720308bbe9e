export const supplierCommands = {};
