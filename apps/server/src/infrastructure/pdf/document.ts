import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { toSingleLine } from '@fti/domain/accounts/members';
import PDFDocument from 'pdfkit';

const require = createRequire(import.meta.url);

// The standard PDF fonts cover only Windows-1252, which lacks characters such as "⅜" and "ł".
const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  mono: require.resolve('@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf'),
};

/** The names that `document.font` accepts. */
export type PdfFont = keyof typeof FONT_FILES;
export type PdfDocument = PDFKit.PDFDocument;

/** Composes accents, and replaces each run of white space or control characters with one space. */
export function toPrintableLine(text: string): string {
  return toSingleLine(text.normalize('NFC'));
}

/** Creates a document with the `PdfFont` fonts registered, lets `draw` fill it, and returns the file's bytes. */
export async function renderPdf(
  options: PDFKit.PDFDocumentOptions,
  draw: (document: PdfDocument) => void | Promise<void>,
): Promise<Buffer> {
  const document = new PDFDocument(options);
  for (const [name, file] of Object.entries(FONT_FILES)) document.registerFont(name, file);
  const bytes = buffer(document);
  await draw(document.font('regular'));
  document.end();
  return bytes;
}
