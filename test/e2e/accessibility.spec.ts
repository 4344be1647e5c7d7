import { AxeBuilder } from '@axe-core/playwright';

import { openScene, SCENE_NAMES } from './scenes/all-scenes.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ hasSampleData: true });

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`),
  );
}

for (const sceneName of SCENE_NAMES) {
  test(`axe finds no violation in ${sceneName}, in either theme`, async ({ app, page }) => {
    await openScene(app, sceneName);

    expect(await listViolations(page, 'light')).toEqual([]);
    expect(await listViolations(page, 'dark')).toEqual([]);
  });
}
