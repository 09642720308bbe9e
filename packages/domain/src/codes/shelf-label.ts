// A keyboard scanner types through the device's keyboard layout, which can change punctuation and case and
// lacks most accents. A label therefore holds only letters and digits, and is read in either case.
const LABEL_PATTERN = /^shelf(.{8})(.{4})(.{4})(.{4})(.{12})((?:..)+)$/;

export interface ShelfLabel {
  locationId: string;
  code: string;
}

/** Returns the text of a shelf's QR code: "SHELF", then `locationId` and the UTF-8 of `code` in hexadecimal. */
export function encodeShelfLabel(locationId: string, code: string): string {
  const codeHex = encodeURIComponent(code).replace(
    /%(..)|./g,
    (character, byteHex: string | undefined) => byteHex ?? character.charCodeAt(0).toString(16),
  );
  return `SHELF${locationId.replace(/-/g, '')}${codeHex}`.toUpperCase();
}

/** Returns undefined when `text` is not a shelf label. */
export function parseShelfLabel(text: string): ShelfLabel | undefined {
  const label = text.trim().toLowerCase();
  const groups = /^shelf[0-9a-f]+$/.test(label) ? LABEL_PATTERN.exec(label)?.slice(1) : undefined;
  const codeHex = groups?.pop();
  if (!groups || !codeHex) return undefined;
  try {
    return { locationId: groups.join('-'), code: decodeURIComponent(codeHex.replace(/../g, '%$&')) };
  } catch {
    // The bytes are not UTF-8.
    return undefined;
  }
}
