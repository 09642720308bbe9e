import { MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import { HttpError } from '../../infrastructure/http/http-error';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { resolveChildScript, runChildScript } from '../../infrastructure/runtime/child-script';
import { PDF_PAGE_LIMITS, type PdfPageReply, type PdfPageRequest, type PdfProblem } from './pdf-page';

const enqueueRender = createBoundedQueue({ maxRunning: 1, maxWaiting: 50 });

export function createPageLimitError(): HttpError {
  return new HttpError(
    413,
    'photo_too_large',
    `A document can have at most ${MAX_DOCUMENT_PAGES} pages. Send each invoice as its own file.`,
  );
}

function createRefusal(problem: PdfProblem): HttpError {
  if (problem === 'too_many_pages') return createPageLimitError();
  const message =
    problem === 'locked'
      ? 'That PDF is locked with a password. Open it, print it to a new PDF, and send that.'
      : 'That PDF is damaged or cut off. Download it again, or take a photo of it.';
  return new HttpError(422, 'photo_damaged', message);
}

/** A signal ended the process when it passed `PDF_PAGE_LIMITS`. Any other failure is the server's own. */
function throwProcessFailure(error: Error & { signal?: string | null }): never {
  if (!error.signal) throw error;
  throw new HttpError(413, 'photo_too_large', 'That PDF is too complex to open. Take a photo of it instead.');
}

/**
 * Draws one page as a JPEG, in a child process. `readPdf` is called only when the page's turn comes. Throws a 4xx
 * `HttpError` for a file that a retry cannot fix.
 */
export async function renderPdfPage(
  readPdf: () => Promise<Buffer>,
  pageNumber: number,
): Promise<{ pageCount: number; jpeg: Buffer }> {
  const output = await enqueueRender(async () => {
    const request: PdfPageRequest = { pdf: (await readPdf()).toString('base64'), pageNumber };
    const script = resolveChildScript('pdf-page-process', import.meta.url);
    return runChildScript(script, JSON.stringify(request), PDF_PAGE_LIMITS.timeoutMs).catch(
      throwProcessFailure,
    );
  });
  const reply = JSON.parse(output.toString()) as PdfPageReply;
  if ('problem' in reply) throw createRefusal(reply.problem);
  return { pageCount: reply.pageCount, jpeg: Buffer.from(reply.jpeg, 'base64') };
}
