/** A number in a table cell. */
export interface Figure {
  /** Negative when printed with a minus sign, in parentheses or with "CR". */
  value: number;
  decimalCount: number;
  /** The unit or flag after the digits, in upper case and without a slash. */
  suffix: string;
}

const UNITS = new Set(
  `E EA EACH C M H PC PCS PCE PIECE PIECES UN UNIT UNITS FT LF FOOT FEET IN YD MTR LB LBS KG OZ GAL GL QT PK PKG PACK PACKS SF
  BX BOX BG BAG RL ROL ROLL SET ST KIT KT PR PAIR CS CASE CT CTN CN CAN BT BTL DZ DOZ LEN LG LGTH JT SH SHT BD BDL
  CL COIL CYL TB TUBE SP HD HU TH CFT MFT CWT LOT`.split(/\s+/),
);
const FIGURE_PATTERN =
  /^(?<prefix>[X×@]?[-(]?(?:US)?[$£€]?[-(]?)(?<digits>[\d.,]*\d)\.?(?<sign>[-)]|CR)?(?<suffix>\/\w{1,7}|[A-Z]{0,6}|[%*])$/;
const NO_CHARGE_PATTERN = /^N\/C$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
/** Longer numbers are barcodes and part numbers. */
const MAX_VALUE = 9_999_999;

export function isUnitName(text: string): boolean {
  return UNITS.has(text.toUpperCase().replace(/^\/|\.$/g, ''));
}

/** Restores the digits of "1O.5O" and "l2.00", and the dollar sign of "S4.10". */
function repairDigits(text: string): string {
  return /^[S$]?[\dOIL,]*\.[\dOIL]{2,}$/.test(text) && /\d/.test(text)
    ? text.replace('S', '$').replaceAll('O', '0').replace(/[IL]/g, '1')
    : text;
}

/** Parses "1,204.50", "(19.00)", "100ea", "12.345/ea", "2of3" or "55.30T". Returns undefined for other text. */
export function parseFigure(text: string): Figure | undefined {
  if (NO_CHARGE_PATTERN.test(text)) return { value: 0, decimalCount: 2, suffix: '' };
  const groups = FIGURE_PATTERN.exec(
    repairDigits(
      text
        .toUpperCase()
        .replace(/[−–]/, '-')
        .replace(/(?<=^\d+)OF\d+$/, ''),
    ),
  )?.groups;
  if (!groups) return undefined;
  const { prefix = '', digits = '', sign, suffix = '' } = groups;
  // OCR confuses commas with points, so the last of either is the decimal mark.
  const parts = GROUPED_INTEGER_PATTERN.test(digits) ? [digits.replaceAll(',', '')] : digits.split(/[.,]/);
  const decimals = parts.length > 1 ? (parts.pop() ?? '') : '';
  if (parts.slice(1).some((group) => group.length !== 3)) return undefined;
  const magnitude = Number(`${parts.join('')}.${decimals}0`);
  const isFlag = suffix.length === 1 && decimals.length >= 2;
  const hasKnownSuffix = suffix === '' || suffix === '%' || isFlag || isUnitName(suffix);
  const isPriceBasis = suffix.startsWith('/') && decimals.length >= 2;
  if (magnitude > MAX_VALUE || !(hasKnownSuffix || isPriceBasis)) return undefined;
  const isNegative = /[-(]/.test(prefix) || sign !== undefined;
  return {
    value: isNegative && magnitude > 0 ? -magnitude : magnitude,
    decimalCount: decimals.length,
    suffix: suffix.replace('/', ''),
  };
}

/** Parses a figure that is printed like an amount of money. */
export function parseMoney(text: string): Figure | undefined {
  const figure = parseFigure(text);
  return figure?.decimalCount === 2 && figure.suffix !== '%' ? figure : undefined;
}
