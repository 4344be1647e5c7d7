import type { Palette } from './palettes.ts';

export interface DrawingContext {
  palette: Palette;
  /** A seeded random integer from `min` to `max`, inclusive. */
  randomInt: (min: number, max: number) => number;
}

const PETAL_COLORS = ['#fff', '#fde047', '#f472b6', '#fb7185', '#c4b5fd'];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Shapes are drawn with their origin at the centre of their base. */
export function positionShape(shape: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

export function drawShadow(radius: number): string {
  return `<ellipse rx="${radius}" ry="${radius / 8}" fill="#12351f" opacity="0.18"/>`;
}

export function drawCloud(): string {
  return '<path d="M-90 0a30 30 0 0 1 4-60 50 50 0 0 1 92-22 40 40 0 0 1 66 24 29 29 0 0 1 10 58z" fill="#fff" opacity="0.75"/>';
}

export function drawTree({ palette, randomInt }: DrawingContext): string {
  const crownLayers = palette.foliage.map((color, layer) => {
    const spread = 1 - layer * 0.26;
    const centerY = -385 - layer * 26;
    const lobes = repeatShape(11, (index) => {
      const angle = (index / 11) * 2 * Math.PI;
      const x = Math.cos(angle) * 185 * spread + layer * 20;
      const y = Math.sin(angle) * 90 * spread + centerY;
      return `<circle cx="${x}" cy="${y}" r="${randomInt(52, 84) * spread}"/>`;
    });
    return `<g fill="${color}"><ellipse cx="${layer * 20}" cy="${centerY}" rx="${185 * spread}" ry="${95 * spread}"/>${lobes}</g>`;
  });
  return `${drawShadow(190)}
    <path d="M-52 0q26-50 24-190l-80-110 26-14 72 84 8-110h30l2 120 72-90 22 18-90 122q-2 120 24 170z" fill="#6f4e37"/>
    ${crownLayers.join('')}`;
}

export function drawConifer({ palette }: DrawingContext): string {
  return `<rect x="-14" y="-80" width="28" height="80" fill="#6f4e37"/>
    <path d="M0-560l80 170h-36l80 160h-44l80 165h-320l80-165h-44l80-160h-36z" fill="#2f6b4f"/>
    <path d="M0-560l80 170h-36l80 160h-44l80 165H0z" fill="${palette.sun.color}" opacity="0.14"/>`;
}

export function drawFlower({ randomInt }: DrawingContext): string {
  const color = PETAL_COLORS[randomInt(0, PETAL_COLORS.length - 1)];
  const petals = repeatShape(
    5,
    (index) => `<circle cy="-7" r="5.5" transform="rotate(${index * 72})"/>`,
  );
  return `<path d="M0 0v-26" stroke="#3f7d46" stroke-width="3"/>
    <g transform="translate(0 -28)" fill="${color}">${petals}<circle r="4" fill="#f59e0b"/></g>`;
}

export function drawGrassTuft(): string {
  return '<path d="M-6 0l-6-14M0 0v-20M6 0l7-14" stroke="#1f5c33" stroke-width="3.5" stroke-linecap="round" opacity="0.25"/>';
}
