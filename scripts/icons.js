// node scripts/icons.js: draws the phones' icons from the web app's.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { root } from './run.js';

const source = readFileSync(path.join(root, 'app/public/icon.svg'), 'utf8');
const [, ground, mark] = /<rect [^>]*fill="(#\w+)"\/>(.*)<\/svg>/s.exec(source);
const whiteMark = mark.replace(/#\w+/g, '#fff');

/** The mark is drawn on 64 units, with `margin` more on each side. */
function draw(shapes, { pixels = 1024, margin = 0 } = {}) {
  const box = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(' ');
  const frame = `xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"`;
  return sharp(Buffer.from(`<svg ${frame} viewBox="${box}">${shapes}</svg>`));
}

const ICONS = {
  // iOS rounds the corners itself, and refuses transparency.
  icon: draw(mark).flatten({ background: ground }),
  // Android's launchers crop this to about its middle 60%.
  adaptive: draw(mark, { margin: 16 }),
  splash: draw(mark),
  // The status bar shows only a shape.
  notification: draw(whiteMark, { pixels: 96, margin: -7 }),
};

for (const [name, icon] of Object.entries(ICONS)) {
  await icon.toFile(path.join(root, 'app/src/assets/icons', `${name}.png`));
}
