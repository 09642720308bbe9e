import type { DocumentKind, ReceiptReading } from '@fti/domain/receipts/reading';
import type { PrintedRow } from '../layout/printed-rows';
import { toLetters } from '../layout/fuzzy-text';
import { findPurchaseDate } from '../parsing/purchase-date';
import { parseMoney } from '../table/figures';
import { compileLabels, findLabelledValue } from './labelled-values';

const CREDIT_LABELS = compileLabels('CREDIT (MEMO|NOTE|INVOICE) #?', '(CREDIT|MEMO|CM) #');
const INVOICE_LABELS = compileLabels('(SALES |TAX )?INV(OICE)? #', '(SALES |TAX )?INVOICE');
const SLIP_LABELS = compileLabels(
  'PACK(ING)? (SLIP|LIST) #?',
  '(SLIP|DELIVERY|SHIPMENT|SHIPPER) #',
  'DELIVERY (NOTE|TICKET) #?',
);
const OTHER_NUMBER_LABELS = compileLabels(
  '(PICK )?TICKET #?',
  '(RECEIPT|DOCUMENT|TRANSACTION) #',
  '(SALES |OUR )?ORDER #',
  '(SALES ORDER|QUOTE|QUOTATION|ACKNOWLEDGE?MENT|CONFIRMATION) #?',
);
const PO_LABELS = compileLabels(
  '(CUST(OMER)? |CUS |YOUR )?(P I?[O0]|PURCHASE ORDER) (JOB )?(NAME|#)?(?! BOX| DATE)',
  '(CUST(OMER)?|YOUR) ORDER #?(?! DATE)',
  '(CUST(OMER)?|YOUR) REF(ERENCE)? #?',
);
const JOB_LABELS = compileLabels('(JOB|PROJECT) (NAME )?#', '(JOB|PROJECT) (NAME)?');
const DATE_LABELS = compileLabels(
  '(INVOICE|INV|CREDIT|MEMO|TICKET|DOCUMENT) DATE',
  'DATE',
  '(SHIP|DELIVERY) DATE',
  'ORDER DATE',
);
const CREDIT_TITLE_PATTERN = /^(CUSTOMER|SALES)?CREDIT(MEMO(RANDUM)?|NOTE|INVOICE)?(NO|NUMBER)?$/;
const INVOICE_TITLE_PATTERN = /^(CUSTOMER|SALES|TAX|ORIGINAL|CASH)?INVOICE(NO|NUMBER|DATE)?$/;
const SLIP_TITLE_PATTERN = /^(PACKING(SLIP|LIST)|(DELIVERY|PICK|SHIP)(TICKET|NOTE))$/;
const MAX_REFERENCE_LENGTH = 40;

function parseDocumentNumber(text: string): string | undefined {
  const [number = ''] = text
    .replace(/^(#|NO\.) ?/i, '')
    .replace(/ ?- ?/g, '-')
    .split(' ');
  const isDate = number.includes('/') && findPurchaseDate([number]) !== undefined;
  return /^(?=.*\d.*\d)\w[\w./-]+\w$/.test(number) && !isDate && !parseMoney(number) ? number : undefined;
}

/** A buyer's reference is free text. It ends where the next field's label starts. */
function parseReference(text: string): string | undefined {
  const reference = text.replace(/ [A-Z][A-Z. ]*:.*/i, '').replace(/^P0(?=\W)/, 'PO');
  const isOther = /^BOX\b|^\d\d?\/\d\d?\/\d+$|^N\/?A$/i.test(reference) || !/\w/.test(reference);
  return isOther || reference.length > MAX_REFERENCE_LENGTH ? undefined : reference;
}

/** A number such as "PO-2701-7K3F9" needs no label. */
function findUnlabelledOrderNumber(rows: PrintedRow[]): string | undefined {
  const word = rows.flatMap(({ words }) => words).find(({ text }) => /^P[O0]-\d[\w-]+$/.test(text));
  return word && parseReference(word.text);
}

/** Tells the kind of a document from its prices, and from the titles in `letterheadRows`. */
export function findDocumentKind(
  letterheadRows: PrintedRow[],
  hasPrices: boolean,
  isNegative: boolean,
): DocumentKind {
  const hasTitle = (pattern: RegExp): boolean =>
    letterheadRows.some(({ phrases }) =>
      phrases.some(({ text }) => pattern.test(toLetters(text.replace(/\S*\d\d\S*/g, '')))),
    );
  if (!hasPrices) return 'packing_slip';
  if (isNegative || hasTitle(CREDIT_TITLE_PATTERN)) return 'credit_memo';
  if (hasTitle(INVOICE_TITLE_PATTERN)) return 'invoice';
  return hasTitle(SLIP_TITLE_PATTERN) ? 'packing_slip' : 'receipt';
}

/** Returns the numbers by which the supplier and the buyer refer to a document. Absent ones are undefined. */
export function findReferences(
  rows: PrintedRow[],
  kind: DocumentKind,
): Pick<ReceiptReading, 'invoice_number' | 'po_number' | 'job_number'> {
  const ownLabels = { credit_memo: CREDIT_LABELS, packing_slip: SLIP_LABELS, invoice: [], receipt: [] }[kind];
  const numberLabels = [...ownLabels, ...INVOICE_LABELS, ...OTHER_NUMBER_LABELS];
  return {
    invoice_number: findLabelledValue(rows, numberLabels, parseDocumentNumber),
    po_number: findLabelledValue(rows, PO_LABELS, parseReference) ?? findUnlabelledOrderNumber(rows),
    job_number: findLabelledValue(rows, JOB_LABELS, parseReference),
  };
}

export function findDocumentDate(rows: PrintedRow[]): string | undefined {
  return (
    findLabelledValue(rows, DATE_LABELS, (text) => findPurchaseDate([text])) ??
    findPurchaseDate(rows.flatMap(({ phrases }) => phrases.map(({ text }) => text)))
  );
}
