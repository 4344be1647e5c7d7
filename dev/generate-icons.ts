// Renders every committed icon from assets/brand.svg: npm run icons.
import sharp from 'sharp';

import { resolveProjectPath } from './paths.ts';

const ROUND_CORNERS = '#artwork { clip-path: url(#rounded-square) }';
const HIDE_TABLE = '#table { display: none }';
// Android masks an adaptive icon, and only a circle of 66/108 of its width is always visible.
const ADAPTIVE_TABLE = '#check { display: none } #table { transform: scale(0.68) }';

interface Icon {
  outputPath: string;
  sizePx: number;
  stylesheet?: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const ICONS: Icon[] = [
  { outputPath: 'assets/icon.png', sizePx: 1024, isOpaque: true },
  { outputPath: 'assets/adaptive-foreground.png', sizePx: 1024, stylesheet: ADAPTIVE_TABLE },
  { outputPath: 'assets/adaptive-background.png', sizePx: 1024, stylesheet: HIDE_TABLE },
  {
    outputPath: 'assets/adaptive-monochrome.png',
    sizePx: 1024,
    stylesheet: `${ADAPTIVE_TABLE} #table { stroke: #000 }`,
  },
  { outputPath: 'assets/splash.png', sizePx: 1024, stylesheet: ROUND_CORNERS },
  { outputPath: 'assets/logo.png', sizePx: 288, stylesheet: ROUND_CORNERS },
  { outputPath: 'assets/favicon.png', sizePx: 48, stylesheet: ROUND_CORNERS },
  { outputPath: 'server/public/logo.png', sizePx: 144, stylesheet: ROUND_CORNERS },
  { outputPath: 'server/public/icon.png', sizePx: 512, isOpaque: true },
];

for (const { outputPath, sizePx, stylesheet, isOpaque } of ICONS) {
  const image = sharp(resolveProjectPath('assets/brand.svg'), { svg: { stylesheet } });
  if (isOpaque) image.removeAlpha();
  await image.resize(sizePx).png({ compressionLevel: 9 }).toFile(resolveProjectPath(outputPath));
  console.log(outputPath);
}
