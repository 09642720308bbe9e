function quoteCell(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/**
 * Rewrites as valid CSV each cell that starts with a quotation mark and does not double the ones inside it.
 * papaparse would drop that cell's first and last mark, or read on into the next cells.
 */
export function repairQuotes(text: string, separator: string): string {
  const boundaries = `\\u{${separator.charCodeAt(0).toString(16)}}\\n`;
  const cellEnd = `(?= *(?:[${boundaries}]|$))`;
  const cellPatterns = [
    // Valid: "Tee, 1/2"" brass"
    `"[^"]*(?:""[^"]*)*"${cellEnd}`,
    // In quotes, with inch marks that are not doubled: "Tee, 1/2" brass"
    `"((?:[^"\\n]*\\d")+[^"\\n]*)(?<!\\d)"${cellEnd}`,
    // Not in quotes, so every mark is text: "Y" strainer 3/4"
    `("[^"${boundaries}]*"[^${boundaries}]*)`,
  ];
  const pattern = new RegExp(`(?<![^${boundaries}])(?:${cellPatterns.join('|')})`, 'gu');
  return text.replace(pattern, (cell, quotedText: string | undefined, unquotedText: string | undefined) => {
    const cellText = quotedText ?? unquotedText;
    return cellText === undefined ? cell : quoteCell(cellText);
  });
}
