// Remakes the README's screenshots in docs/screenshots/.
import sharp from 'sharp';

import { openScene } from '../e2e/scenes/all-scenes.ts';
import { test } from '../e2e/support/fixtures.ts';
import { resolveProjectPath } from '../support/paths.ts';
import { captureScreen } from './capture.ts';

const COLOR_SCHEME_BY_SCENE = {
  explore: 'light',
  spot: 'light',
  'form-details': 'light',
  'explore-list': 'dark',
} as const;

test.use({ hasSampleData: true, deviceScaleFactor: 2 });
test.describe.configure({ mode: 'default' });

for (const [sceneName, colorScheme] of Object.entries(COLOR_SCHEME_BY_SCENE)) {
  test(`captures ${sceneName}`, async ({ app, page }) => {
    await openScene(app, sceneName);

    await sharp(await captureScreen(page, colorScheme))
      .webp({ quality: 85 })
      .toFile(resolveProjectPath('docs/screenshots', `${sceneName}.webp`));
  });
}
