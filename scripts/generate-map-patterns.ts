import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const OUTPUT_PATH = path.join(__dirname, '../assets/map-patterns.json');
const GRID_LINE_OFFSETS = [32.5, 96.5, 160.5, 224.5];

/** Returns a 256 px tile as a Base64 PNG file. */
function renderTile(backgroundColor: string, drawing = ''): string {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256">
      <rect width="256" height="256" fill="${backgroundColor}"/>${drawing}
    </svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return image.asPng().toString('base64');
}

function renderGrid(backgroundColor: string, lineColor: string): string {
  const lines = GRID_LINE_OFFSETS.map((offset) => `M${offset} 0V256M0 ${offset}H256`);
  return renderTile(backgroundColor, `<path d="${lines.join('')}" stroke="${lineColor}"/>`);
}

const patterns = {
  lightGrid: renderGrid('#F1F0EA', '#DAD8CF'),
  // Under `dimming`, these colors become #11161D and #222A35.
  darkGrid: renderGrid('#303231', '#727F8D'),
  dimming: renderTile('rgba(6, 12, 22, 0.74)'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(patterns, null, 2)}\n`);
