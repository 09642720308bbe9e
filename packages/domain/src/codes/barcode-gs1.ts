export const GROUP_SEPARATOR = '\u001d';
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const BRACKETED_PATTERN = /^(?:\(\d{2,4}\).*)?\(01\) ?(\d{14})(?!\d)/;
/** The fields that need no separator: shipping code, dates, variant, measures and parties. */
const FIXED_LENGTH_FIELDS = /00\d{18}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}/.source;
const UNBRACKETED_PATTERN = new RegExp(`^(?:${FIXED_LENGTH_FIELDS})*01(\\d{14})`);

/**
 * Returns the digits of application identifier 01, the GTIN, from a GS1 element string or a GS1 Digital Link.
 * It does not verify the check digit.
 */
export function findGs1Gtin(text: string): string | undefined {
  const matches = [
    DIGITAL_LINK_PATTERN.exec(text),
    BRACKETED_PATTERN.exec(text),
    ...text.split(GROUP_SEPARATOR).map((segment) => UNBRACKETED_PATTERN.exec(segment)),
  ];
  return matches.find((match) => match !== null)?.[1];
}

const SERIAL_DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+\/(?:21|ser)\/([^/?#]+)/i;
const SERIAL_BRACKETED_PATTERN = /\(21\)([^(]+)/;
const SERIAL_UNBRACKETED_PATTERN = new RegExp(`^(?:01\\d{14}|${FIXED_LENGTH_FIELDS})*21([^(]+)$`);

/** Returns application identifier 21, the serial number, from a GS1 code that has a GTIN. */
export function findGs1SerialNumber(text: string): string | undefined {
  if (findGs1Gtin(text) === undefined) return undefined;
  const matches = [
    SERIAL_DIGITAL_LINK_PATTERN.exec(text),
    SERIAL_BRACKETED_PATTERN.exec(text),
    ...text.split(GROUP_SEPARATOR).map((segment) => SERIAL_UNBRACKETED_PATTERN.exec(segment)),
  ];
  return matches.find((match) => match !== null)?.[1];
}
