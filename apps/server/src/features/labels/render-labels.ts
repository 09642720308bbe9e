import { setImmediate } from 'node:timers/promises';
import { countLabelsPerPage, getLabelRectangle, type LabelFormat } from '@fti/domain/labels/label-formats';
import { renderPdf } from '../../infrastructure/pdf/document';
import { drawLabel } from './draw-label';
import type { Label } from './read-labels';

interface RenderOptions {
  title: string;
  format: LabelFormat;
  /** The 1-based position of the first label on the first page. */
  startPosition: number;
}

export function renderLabels(
  labels: Label[],
  { title, format, startPosition }: RenderOptions,
): Promise<Buffer> {
  const size = [format.pageWidth, format.pageHeight];
  return renderPdf({ size, margin: 0, info: { Title: title } }, async (document) => {
    for (const [index, label] of labels.entries()) {
      const indexOnPage = (startPosition - 1 + index) % countLabelsPerPage(format);
      if (index > 0 && indexOnPage === 0) document.addPage();
      drawLabel(document, label, getLabelRectangle(format, indexOnPage));
      // Drawing is synchronous, so other requests get a turn of the event loop after each label.
      await setImmediate();
    }
  });
}
