import type { SpotType } from '@gingham/contract';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import sharp from 'sharp';

import { type Backdrop, drawBackdrop } from './backdrops.ts';
import { type Lighting, PALETTES } from './palettes.ts';
import {
  drawCloud,
  drawFlower,
  drawGrassTuft,
  type DrawingContext,
  drawTree,
  positionShape,
  repeatShape,
} from './shapes.ts';
import { SHELTER, SUBJECTS } from './subjects.ts';

interface Picture {
  type: SpotType;
  backdrop: Backdrop;
  lighting: Lighting;
  isShaded: boolean;
  isCovered: boolean;
  /** Varies the trees, clouds and flowers. An odd seed mirrors the picture. */
  seed: number;
}

function defineGradient(id: string, [topColor, bottomColor]: [string, string]): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawSky({ palette, randomInt }: DrawingContext): string {
  const sun = `<g fill="${palette.sun.color}"><circle r="104" opacity="0.3"/><circle r="64"/></g>`;
  const clouds = repeatShape(3, (index) =>
    positionShape(
      drawCloud(),
      index * 400 + randomInt(100, 320),
      randomInt(140, 290),
      randomInt(6, 11) / 10,
    ),
  );
  return `<rect width="1200" height="600" fill="url(#sky)"/>
    ${positionShape(sun, randomInt(820, 960), palette.sun.y)}${clouds}
    <path d="M0 470q${randomInt(180, 320)}-${randomInt(90, 170)} 520-20 ${randomInt(260, 420)}-70 680 0v150H0z" fill="${palette.distance}"/>`;
}

function drawScene(picture: Picture, context: DrawingContext): string {
  const { randomInt } = context;
  return [
    drawSky(context),
    drawBackdrop(picture.backdrop, context),
    repeatShape(26, () => positionShape(drawGrassTuft(), randomInt(0, 840), randomInt(730, 890))),
    picture.isShaded ? positionShape(drawTree(context), 270, 745, 1.2) : '',
    picture.isCovered ? positionShape(SHELTER, 620, 750) : '',
    positionShape(SUBJECTS[picture.type], 620, 765),
    repeatShape(12, () =>
      positionShape(drawFlower(context), randomInt(20, 900), randomInt(825, 895)),
    ),
  ].join('');
}

/** Returns a 1200 × 900 JPEG illustration that stands in for a photo. */
export function renderPicture(picture: Picture): Promise<Buffer> {
  const generator = mersenne(picture.seed);
  const palette = PALETTES[picture.lighting];
  const scene = drawScene(picture, {
    palette,
    randomInt: (min, max) => uniformInt(generator, min, max),
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    ${defineGradient('sky', palette.sky)}${defineGradient('lawn', palette.lawn)}${scene}
  </svg>`;
  return sharp(Buffer.from(svg))
    .flop(picture.seed % 2 === 1)
    .jpeg({ quality: 92 })
    .toBuffer();
}
