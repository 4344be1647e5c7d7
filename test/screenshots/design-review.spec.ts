// Writes every scene in every variant to test/.output/screens/, for looking at.
import { mkdir, writeFile } from 'node:fs/promises';

import { openScene, SCENE_NAMES } from '../e2e/scenes/all-scenes.ts';
import { test } from '../e2e/support/fixtures.ts';
import { resolveProjectPath } from '../support/paths.ts';
import { captureScreen } from './capture.ts';

const VARIANTS = {
  default: {},
  small: { viewport: { width: 320, height: 568 } },
  german: { locale: 'de-DE' },
  'large-text': { fontSizePx: 32 },
  'german-large-text': { locale: 'de-DE', fontSizePx: 32 },
  'french-small': { locale: 'fr-FR', viewport: { width: 320, height: 568 } },
};

test.use({ hasSampleData: true });

for (const [variantName, { fontSizePx = 16, ...options }] of Object.entries(VARIANTS)) {
  test.describe(`variant ${variantName}:`, () => {
    test.use(options);

    for (const sceneName of SCENE_NAMES) {
      test(`captures ${sceneName}`, async ({ app, page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Page.setFontSizes', { fontSizes: { standard: fontSizePx } });
        await openScene(app, sceneName);

        for (const colorScheme of ['light', 'dark'] as const) {
          const directory = resolveProjectPath(
            'test/.output/screens',
            `${variantName}-${colorScheme}`,
          );
          await mkdir(directory, { recursive: true });
          await writeFile(`${directory}/${sceneName}.png`, await captureScreen(page, colorScheme));
        }
      });
    }
  });
}
