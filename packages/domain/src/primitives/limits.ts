/** Size limits shared by the app's forms and the server's schemas. docs/limits.md lists them for operators. */
export const LIMITS = {
  nameLength: 200,
  codeLength: 64,
  barcodeLength: 200,
  noteLength: 1000,
  linesPerCommand: 5000,
  shelvesPerProduct: 100,
  nicknamesPerProduct: 20,
  linesPerKit: 200,
  visitsPerJob: 1000,
  requestsPerLine: 200,
  commandsPerPush: 500,
  pushBytes: 4 * 1024 * 1024,
  /** The largest value of a numeric(10, 2) column. */
  quantity: 99_999_999.99,
  unitCost: 9_999_999,
  markupPercent: 1000,
  markedUpPrice: 999_999_999,
  amount: 99_999_999,
} as const;
