// Draws the app's icons from the price sticker. Run `node app/assets/draw-icons.mjs` after changing the drawing.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INK = '#14204A';
const YELLOW = '#FFD83D';

const LABEL =
  'M-320-250h640a50 50 0 0 1 50 50v135a65 65 0 0 0 0 130v135a50 50 0 0 1-50 50h-640a50 50 0 0 1-50-50v-135a65 65 0 0 0 0-130v-135a50 50 0 0 1 50-50Z';
const DOLLAR =
  'M82-68C72-100 42-114 0-114C-48-114-80-92-80-57C-80-20-46-10 0 0S86 20 86 57C86 94 50 114 0 114C-46 114-78 98-88 66M0-168v54M0 114v54';

const dollar = (color) =>
  `<path d="${DOLLAR}" fill="none" stroke="${color}" stroke-width="56" stroke-linecap="round"/>`;

const STICKER = `<path d="${LABEL}" fill="${YELLOW}"/>${dollar(INK)}`;

// Android tints these by their transparency alone, so the sign is a hole.
const STENCIL = `<mask id="hole"><path d="${LABEL}" fill="white"/>${dollar('black')}</mask><path d="${LABEL}" fill="white" mask="url(#hole)"/>`;

async function draw(name, { art = STICKER, scale, size = 1024, ground }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024"><g transform="rotate(-10) scale(${scale})">${art}</g></svg>`;
  const picture = sharp(Buffer.from(svg)).resize(size);
  if (ground) picture.flatten({ background: ground });
  await picture.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}

await draw('icon', { scale: 1, ground: INK });
// Android may crop all but the middle 61% of an adaptive icon.
await draw('adaptive-icon', { scale: 0.68 });
await draw('monochrome-icon', { art: STENCIL, scale: 0.68 });
await draw('notification-icon', { art: STENCIL, scale: 1.2, size: 96 });
await draw('splash', { scale: 1.1 });
await draw('favicon', { scale: 1.25, size: 96 });
