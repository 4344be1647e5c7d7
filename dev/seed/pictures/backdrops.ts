import {
  drawConifer,
  drawFlower,
  type DrawingContext,
  drawTree,
  positionShape,
  repeatShape,
} from './shapes.ts';

export const BACKDROPS = ['meadow', 'grove', 'pond', 'garden', 'glasshouse', 'skyline'] as const;
export type Backdrop = (typeof BACKDROPS)[number];

const LAWN = '<path d="M0 560q300-44 620-12t580-8v360H0z" fill="url(#lawn)"/>';
const FOOTPATH =
  '<path d="M850 558q120 30 70 90t280 150v100h-150Q790 740 860 650t-30-92z" fill="#f3e6c4" opacity="0.9"/>';

function drawTreeRow(context: DrawingContext, count: number, scalePercent: number): string {
  const { randomInt } = context;
  return repeatShape(count, (index) => {
    const tree = randomInt(0, 2) === 0 ? drawConifer(context) : drawTree(context);
    const x = ((index + 0.5) * 1200) / count + randomInt(-50, 50);
    return positionShape(tree, x, randomInt(566, 584), (scalePercent + randomInt(0, 12)) / 100);
  });
}

function drawFlowerBeds(context: DrawingContext): string {
  const { palette, randomInt } = context;
  const shrubs = repeatShape(
    20,
    (index) =>
      `<path d="M${index * 64 - 50} 625a52 ${randomInt(56, 84)} 0 0 1 104 0z" fill="${palette.foliage[index % 2]}"/>`,
  );
  const flowers = repeatShape(110, () =>
    positionShape(drawFlower(context), randomInt(0, 1200), randomInt(590, 632), 0.9),
  );
  return shrubs + flowers;
}

function drawPond({ palette, randomInt }: DrawingContext): string {
  const ripples = repeatShape(
    12,
    () => `M${randomInt(220, 960)} ${randomInt(606, 668)}h${randomInt(30, 80)}`,
  );
  const lilyPad =
    '<ellipse rx="24" ry="7" fill="#4c9a5f"/><path d="M-9-2l-2-11 7 4 4-8 4 8 7-4-2 11z" fill="#fbcfe8"/>';
  return `<ellipse cx="640" cy="640" rx="580" ry="66" fill="#e9dfba"/>
    <ellipse cx="640" cy="637" rx="562" ry="57" fill="${palette.water}"/>
    <path d="${ripples}" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity="0.5"/>
    ${repeatShape(10, () => positionShape(lilyPad, randomInt(200, 1080), randomInt(616, 664)))}`;
}

function drawGlasshouse(): string {
  const glazingBars = repeatShape(19, (index) => `M${index * 40 - 360} 0v-96`);
  return `<g fill="#d7ecee" stroke="#fff" stroke-width="7" stroke-linejoin="round">
    <path d="M-400 0v-96q10-56 80-56h640q70 0 80 56V0z"/>
    <path d="M-120 0v-200a120 125 0 0 1 240 0V0z"/>
    <path fill="none" d="${glazingBars}M-400-96h800M-120-200h240M-120-152h240M0-96v-274M-60-96v-104q0-95 60-125 60 30 60 125v104"/>
  </g>`;
}

function drawSkyline({ palette, randomInt }: DrawingContext): string {
  const buildings = repeatShape(22, (index) => {
    const floorCount = randomInt(3, index > 7 && index < 16 ? 11 : 5);
    const windows = repeatShape(floorCount - 1, (floor) => `M10 ${-(floor + 1) * 24 - 6}h32`);
    const building = `<rect y="${-floorCount * 24}" width="50" height="${floorCount * 24}" fill="${index % 2 ? '#8497b3' : '#a5b4cb'}"/>
      <path d="${windows}" stroke="${palette.sun.color}" stroke-width="8" stroke-dasharray="7 5"/>`;
    return positionShape(building, index * 55, 575);
  });
  return `<rect y="470" width="1200" height="120" fill="${palette.water}"/>${buildings}`;
}

export function drawBackdrop(backdrop: Backdrop, context: DrawingContext): string {
  switch (backdrop) {
    case 'meadow':
      return LAWN + FOOTPATH + drawTreeRow(context, 4, 16);
    case 'grove':
      return LAWN + FOOTPATH + drawTreeRow(context, 9, 30) + drawTreeRow(context, 5, 48);
    case 'pond':
      return LAWN + drawTreeRow(context, 8, 24) + drawPond(context);
    case 'garden':
      return LAWN + drawTreeRow(context, 4, 36) + drawFlowerBeds(context);
    case 'glasshouse':
      return (
        LAWN +
        drawTreeRow(context, 8, 36) +
        positionShape(drawGlasshouse(), 600, 590) +
        drawFlowerBeds(context)
      );
    case 'skyline':
      return drawSkyline(context) + LAWN;
  }
}
