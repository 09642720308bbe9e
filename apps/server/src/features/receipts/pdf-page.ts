/** What `pdf-page-process` is asked for. `pdf` is base64. */
export interface PdfPageRequest {
  pdf: string;
  pageNumber: number;
}

export type PdfProblem = 'locked' | 'damaged' | 'too_many_pages';

/** What `pdf-page-process` answers. `jpeg` is base64. */
export type PdfPageReply = { pageCount: number; jpeg: string } | { problem: PdfProblem };

export const PDF_PAGE_LIMITS = { timeoutMs: 25_000, residentBytes: 500_000_000 } as const;
