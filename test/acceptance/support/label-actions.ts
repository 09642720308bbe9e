import { getLabelRectangle } from '@fti/domain/labels/label-formats';
import { rasterizePdf } from '../../support/pdf';
import { downloadFile, getButton } from './actions';

/** Presses the Labels screen's main button, and returns the bytes of the PDF. */
export async function downloadLabels(page, buttonName) {
  return (await downloadFile(getButton(page, buttonName))).content;
}

/** Shows the camera the label at the 1-based `position` of the PDF's first page. */
export async function showLabel(camera, pdf, format, position) {
  await camera.showImage(await rasterizePdf(pdf, { rectangle: getLabelRectangle(format, position - 1) }));
}
