import { readFile } from 'node:fs/promises';
import { getLabelRectangle } from '@fti/domain/labels/label-formats';
import { rasterizePdf } from '../../support/pdf';
import { getButton } from './actions';

/** Presses the Labels screen's main button, and returns the bytes of the PDF. */
export async function downloadLabels(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

/** Shows the camera the label at the 1-based `position` of the PDF's first page. */
export async function showLabel(camera, pdf, format, position) {
  await camera.showImage(await rasterizePdf(pdf, { rectangle: getLabelRectangle(format, position - 1) }));
}
