import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

// A model of a spreadsheet that opens a CSV file and saves it. It shares no code with the import.

const YEAR = 2027;
const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const POLISH_MONTHS = ['sty', 'lut', 'mar', 'kwi', 'maj', 'cze', 'lip', 'sie', 'wrz', 'paź', 'lis', 'gru'];

function padNumber(value) {
  return String(value).padStart(2, '0');
}

export const SPREADSHEETS = {
  'US, CSV': { formatDate: (month, day) => `${day}-${ENGLISH_MONTHS[month - 1]}` },
  'US, CSV with whole dates': { formatDate: (month, day) => `${month}/${day}/${YEAR}` },
  'US, XLSX': { savesWorkbook: true },
  'UK, CSV': {
    isDayFirst: true,
    formatDate: (month, day) => `${padNumber(day)}-${ENGLISH_MONTHS[month - 1]}`,
  },
  'Poland, CSV': {
    isDayFirst: true,
    separator: ';',
    decimalMark: ',',
    formatDate: (month, day) => `${padNumber(day)}.${POLISH_MONTHS[month - 1]}`,
  },
};

function parseDate(text, { isDayFirst }) {
  const [, firstText, secondText] = /^(\d\d?[-/]|[a-z]{3}-?)(\d\d?)$/i.exec(text) ?? [];
  if (!firstText) return undefined;
  const namedMonth =
    ENGLISH_MONTHS.findIndex((name) => firstText.toLowerCase().startsWith(name.toLowerCase())) + 1;
  const numbers = [namedMonth || parseInt(firstText), Number(secondText)];
  const [month, day] = isDayFirst && !namedMonth ? numbers.reverse() : numbers;
  return month >= 1 && month <= 12 && day >= 1 && day <= 28
    ? new Date(Date.UTC(YEAR, month - 1, day))
    : undefined;
}

function parseCell(text, spreadsheet) {
  if (/^\d+(\.\d+)?(e\d)?$/i.test(text)) return Number(text);
  if (/^(true|false)$/i.test(text)) return text.toUpperCase();
  return parseDate(text, spreadsheet) ?? text;
}

/** The General format shows at most 10 digits of a fraction, and 12 or more whole digits in scientific notation. */
function formatNumber(value) {
  return value >= 1e11
    ? value.toExponential(5).toUpperCase()
    : String(Number(value.toPrecision(Number.isInteger(value) ? 11 : 10)));
}

function formatCell(cell, { formatDate, decimalMark = '.' }) {
  if (cell instanceof Date) return formatDate(cell.getUTCMonth() + 1, cell.getUTCDate());
  return typeof cell === 'number' ? formatNumber(cell).replace('.', decimalMark) : cell;
}

/** Returns the content of the file that `spreadsheet` saves after opening the text cells in `rows`. */
export function resaveRows(rows, spreadsheet) {
  const cellRows = rows.map((texts) => texts.map((text) => parseCell(text, spreadsheet)));
  if (spreadsheet.savesWorkbook) {
    const toWorkbookCell = (cell) => (cell instanceof Date ? { value: cell, format: 'd-mmm' } : cell);
    return writeExcelFile(cellRows.map((cells) => cells.map(toWorkbookCell))).toBuffer();
  }
  const textRows = cellRows.map((cells) => cells.map((cell) => formatCell(cell, spreadsheet)));
  return Papa.unparse(textRows, { delimiter: spreadsheet.separator ?? ',' });
}
