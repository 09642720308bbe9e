export const GROUP_SEPARATOR = '\u001d';
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const BRACKETED_PATTERN = /^(?:\(\d{2,4}\).*)?\(01\) ?(\d{14})(?!\d)/;
/** The fields that need no separator (shipping code, dates, variant, measures, parties), then the GTIN. */
const UNBRACKETED_PATTERN = /^(?:00\d{18}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})*01(\d{14})/;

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
