import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './expo-cli';

// Renders the committed icons from assets/mark.svg. Run `npm run build:icons` after changing it.

const BRAND_COLOR = '#0C2747';
const MARK_SIZE = 1024;

/** `margin` is cropped from each side. Icons that the system masks keep the mark's full margin. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, margin: 140, isOpaque: true },
  { path: 'assets/mark.png', size: 1024, margin: 0, isOpaque: false },
  { path: 'assets/notification.png', size: 96, margin: 230, isOpaque: false },
  { path: 'public/icon-192.png', size: 192, margin: 140, isOpaque: true },
  { path: 'public/icon-512.png', size: 512, margin: 60, isOpaque: true },
];

for (const { path, size, margin, isOpaque } of ICONS) {
  const croppedSize = MARK_SIZE - 2 * margin;
  await sharp(join(MOBILE_DIRECTORY, 'assets/mark.svg'))
    .extract({ left: margin, top: margin, width: croppedSize, height: croppedSize })
    .resize(size)
    .flatten(isOpaque && { background: BRAND_COLOR })
    .toFile(join(MOBILE_DIRECTORY, path));
}
