import { renderPdf, toPrintableLine } from '@fti/server/pdf/document';
import { expect, test } from 'vitest';
import { readPdfPages } from '../support/pdf';

test.for(['regular', 'semibold', 'mono'])('the %s font prints fractions, signs and accents', async (font) => {
  const text = '⅜ in. × 90° Müller łącznik';
  const [page] = await readPdfPages(await renderPdf({}, (document) => void document.font(font).text(text)));
  expect(page.textRuns.map((run) => run.text).join(' ')).toBe(text);
});

test('a printable line has composed accents and no control characters', () => {
  expect(toPrintableLine(' Mu\u0308ller\r\n\tvalve\u0007')).toBe('Müller valve');
});
