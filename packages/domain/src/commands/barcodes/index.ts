export const barcodeCommands = {};
