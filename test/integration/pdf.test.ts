import { renderPdf, toPrintableLine } from '@fti/server/infrastructure/pdf/document';
import { expect, test } from 'vitest';
import { readPdfPages } from '../support/pdf';

async function printAndReadText(font, text) {
  const [page] = await readPdfPages(await renderPdf({}, (document) => void document.font(font).text(text)));
  return page.textRuns.map((run) => run.text).join(' ');
}

test.for(['regular', 'semibold', 'mono'])(
  'the %s font prints fractions, signs, accents and Cyrillic',
  async (font) => {
    const text = '⅜ in. × 90° Müller łącznik кран';
    expect(await printAndReadText(font, text)).toBe(text);
  },
);

test.for(['regular', 'semibold'])('the %s font prints Greek', async (font) => {
  expect(await printAndReadText(font, 'βαλβίδα')).toBe('βαλβίδα');
});

test('a printable line has composed accents and no control characters', () => {
  expect(toPrintableLine(' Mu\u0308ller\r\n\tvalve\u0007')).toBe('Müller valve');
});
