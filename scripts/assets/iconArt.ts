/** The Termbell mark, a bell that holds a week of classes, as SVG on a 1024-unit canvas. */

const ACCENT = '#1A58D4';
const CANVAS_SIZE = 1024;

const BELL = `
  <circle cx="512" cy="196" r="46"/>
  <path d="M512 206C368 206 282 314 282 456V588C282 642 256 672 226 702C204 724 218 760 250 760H774
    C806 760 820 724 798 702C768 672 742 642 742 588V456C742 314 656 206 512 206Z"/>
  <path d="M438 792H586C595 792 600 799 598 807C588 846 553 872 512 872C471 872 436 846 426 807
    C424 799 429 792 438 792Z"/>`;

const BLOCKS = [
  { column: 0, top: 384, bottom: 548, color: ACCENT },
  { column: 0, top: 568, bottom: 688, color: '#8DB8FB' },
  { column: 1, top: 384, bottom: 480, color: '#8DB8FB' },
  { column: 1, top: 500, bottom: 688, color: '#F59E0B' },
  { column: 2, top: 384, bottom: 572, color: '#22B573' },
  { column: 2, top: 592, bottom: 688, color: ACCENT },
];

export const BACKGROUND = `
  <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#2F74F0"/>
    <stop offset="0.55" stop-color="${ACCENT}"/>
    <stop offset="1" stop-color="#1447B3"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

function drawBlocks(fill?: string) {
  return BLOCKS.map(
    ({ column, top, bottom, color }) =>
      `<rect x="${348 + column * 116}" y="${top}" width="96" height="${bottom - top}" rx="24" fill="${fill ?? color}"/>`,
  ).join('');
}

export const COLOR_MARK = `
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
    <feDropShadow dy="16" stdDeviation="22" flood-color="#06205C" flood-opacity="0.3"/>
  </filter>
  <g fill="#FFFFFF" filter="url(#shadow)">${BELL}</g>${drawBlocks()}`;

/** White with transparent blocks, for the icons that the system tints. */
export const SILHOUETTE_MARK = `
  <mask id="silhouette"><g fill="#FFFFFF">${BELL}</g>${drawBlocks('#000000')}</mask>
  <rect width="1024" height="1024" fill="#FFFFFF" mask="url(#silhouette)"/>`;

export function scaleFromCenter(art: string, scale: number) {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${art}</g>`;
}

export function roundCorners(art: string) {
  return `<clipPath id="tile"><rect width="1024" height="1024" rx="230"/></clipPath>
    <g clip-path="url(#tile)">${art}</g>`;
}

export function toSvg(art: string, size: number) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${art}</svg>`;
}
