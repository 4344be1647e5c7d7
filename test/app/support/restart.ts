/** Discards all in-memory state, keeps the device's storage, and runs the app's initialization. */
export async function restartApp() {
  jest.resetModules();
  const app = {
    ...jest.requireActual('@/platform/phone/phone-platform'),
    ...jest.requireActual('@/platform/platform'),
    ...jest.requireActual('@/services/drafts.service'),
    ...jest.requireActual('@/services/session.service'),
    ...jest.requireActual('@/services/spot-cache.service'),
    ...jest.requireActual('@/services/startup.service'),
    ...jest.requireActual('@/stores/blocks.store'),
    ...jest.requireActual('@/stores/drafts.store'),
    ...jest.requireActual('@/stores/favourites.store'),
    ...jest.requireActual('@/stores/preferences.store'),
    ...jest.requireActual('@/stores/session.store'),
  };
  app.setPlatform(app.phonePlatform);
  await app.initializeApp();
  return app;
}
