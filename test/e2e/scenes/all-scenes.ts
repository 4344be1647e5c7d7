import type { AppDriver } from '../support/app-driver.ts';
import { ACCOUNT_SCENES } from './account.ts';
import { EXPLORE_SCENES } from './explore.ts';
import { SPOT_FORM_SCENES } from './spot-form.ts';
import { SPOT_SCENES } from './spot.ts';

/** Every screen and state of the app. The accessibility tests and the screenshots both walk it. */
const SCENES = { ...EXPLORE_SCENES, ...SPOT_SCENES, ...SPOT_FORM_SCENES, ...ACCOUNT_SCENES };

export const SCENE_NAMES = Object.keys(SCENES);

export async function openScene(app: AppDriver, sceneName: string) {
  const landmark = await SCENES[sceneName](app);
  await landmark.waitFor();
}
