import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
/** An Android launcher may crop an adaptive icon to the central 66 of its 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.68;

// Every drawing uses a canvas of 1024 × 1024 units with the origin at its center.
const BACKGROUND = `
  <radialGradient id="background" cx="0.5" cy="0.3" r="0.85">
    <stop stop-color="#163252"/><stop offset="1" stop-color="#070B12"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;

const AIRCRAFT_TRANSFORM = 'translate(-196 -166) rotate(112)';
const DRONE_TRANSFORM = 'translate(112 232)';

/** Interrupts the rings behind the traffic symbols. */
const RING_MASK = `
  <mask id="rings">
    <circle r="512" fill="#fff"/>
    <circle r="92" transform="${AIRCRAFT_TRANSFORM}"/>
    <circle r="104" transform="${DRONE_TRANSFORM}"/>
  </mask>`;

function drawTraffic(aircraftColor: string, droneColor: string): string {
  return `
    <path transform="${AIRCRAFT_TRANSFORM}" d="M0 -74 56 58 0 28 -56 58Z" fill="${aircraftColor}"
      stroke="${aircraftColor}" stroke-width="14" stroke-linejoin="round"/>
    <g transform="${DRONE_TRANSFORM} rotate(19)" fill="none" stroke="${droneColor}" stroke-width="15">
      <path d="M-32 0H32M0 -32V32"/><circle r="10" fill="${droneColor}"/>
      <circle cx="58" r="25"/><circle cx="-58" r="25"/><circle cy="58" r="25"/><circle cy="-58" r="25"/>
    </g>`;
}

/** SVG has no conic gradient, so translucent sectors that share their leading edge form one. */
function drawSweep(): string {
  const sectors = Array.from({ length: 64 }, (_, index) => {
    const angleRad = (((index + 1) / 64) ** 1.6 * 85 * Math.PI) / 180;
    const end = `${-392 * Math.sin(angleRad)} ${-392 * Math.cos(angleRad)}`;
    return `<path d="M0 0V-392A392 392 0 0 0 ${end}Z" fill="#fff" opacity="0.016"/>`;
  });
  return `
    <g transform="rotate(56)">
      <mask id="sweep">${sectors.join('')}</mask>
      <circle r="392" fill="#3D9DFF" mask="url(#sweep)"/>
      <path d="M0 0V-392" stroke="#B5DCFF" stroke-width="14" stroke-linecap="round"/>
    </g>`;
}

const COLOR_SCOPE = `
  ${RING_MASK}
  <circle r="392" fill="#0B1726"/>
  <g mask="url(#rings)" fill="none" stroke="#5AB0FF" stroke-width="10" opacity="0.45">
    <circle r="258"/><circle r="128"/>
  </g>
  ${drawSweep()}
  <circle r="392" fill="none" stroke="#5AB0FF" stroke-width="22"/>
  ${drawTraffic('#FFC233', '#C0A6FF')}
  <circle r="46" fill="#1F87FF" stroke="#fff" stroke-width="18"/>`;

const MONOCHROME_SCOPE = `
  ${RING_MASK}
  <g fill="none" stroke="#fff">
    <circle r="392" stroke-width="44"/>
    <circle r="258" stroke-width="22" mask="url(#rings)"/>
    <path d="M0 0V-392" transform="rotate(56)" stroke-width="36"/>
  </g>
  ${drawTraffic('#fff', '#fff')}
  <circle r="64" fill="#fff"/>`;

/** Android shows only the alpha channel, at 24 dp. */
const NOTIFICATION_SCOPE = `
  <g fill="none" stroke="#fff" stroke-width="80">
    <circle r="420"/><circle r="230" stroke-width="56"/><path d="M0 0V-420" transform="rotate(56)"/>
  </g>
  <circle r="100" fill="#fff"/>`;

function scaleDrawing(drawing: string, scale: number): string {
  return `<g transform="scale(${scale})">${drawing}</g>`;
}

function writeIcon(fileName: string, drawing: string, sizePx = 1024): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${drawing}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('app.png', BACKGROUND + COLOR_SCOPE);
writeIcon('adaptive-background.png', BACKGROUND);
writeIcon('adaptive-foreground.png', scaleDrawing(COLOR_SCOPE, ADAPTIVE_ICON_SCALE));
writeIcon('adaptive-monochrome.png', scaleDrawing(MONOCHROME_SCOPE, ADAPTIVE_ICON_SCALE));
writeIcon('notification.png', NOTIFICATION_SCOPE, 96);
writeIcon('splash.png', COLOR_SCOPE);
