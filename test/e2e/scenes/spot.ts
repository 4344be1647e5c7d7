import { randomUUID } from 'node:crypto';

import { createUser } from '../../support/factories.ts';
import { findSampleSpot, type Scene, signInSampleAccount } from './scene.ts';

const oak = findSampleSpot('Under the big oak');

async function fillReport(app) {
  await app.openSpot(oak, await createUser(app.backend));
  await app.pressButton(app.labels.report.action);
  await app.getByRole('radio', app.labels.report.reasons.wrong_location).click();
}

export const SPOT_SCENES: Record<string, Scene> = {
  async spot(app) {
    await app.openSpot(oak, await signInSampleAccount(app, 'contributor'));
    return app.getText(app.labels.around.title);
  },
  async 'spot-viewpoint'(app) {
    await app.openSpot(findSampleSpot('Top of the hill'));
    await app.getText(app.labels.around.title).waitFor();
    await app.getButton(app.labels.blocks.action).scrollIntoViewIfNeeded();
    return app.getButton(app.labels.report.action);
  },
  async 'spot-toilet'(app) {
    await app.openSpot(findSampleSpot('Stadium toilets'));
    return app.getText(app.labels.around.title);
  },
  async 'spot-unavailable'(app) {
    app.network.allowFailedRequests();
    await app.open({ path: `/s/${randomUUID()}` });
    return app.getText(app.labels.spot.unavailable);
  },
  async 'spot-delete'(app) {
    await app.openSpot(oak, await signInSampleAccount(app, 'contributor'));
    await app.pressButton(app.labels.spot.delete);
    return app.getText(app.labels.spot.deleteQuestion);
  },
  async 'spot-share'(app) {
    await app.openSpot(oak);
    await app.pressButton(app.labels.share.action);
    return app.getText(app.labels.share.title);
  },
  async 'photo-viewer'(app) {
    await app.openSpot(oak);
    await app.pressButton(app.labels.photos.openViewer);
    return app.getButton(app.labels.photos.next);
  },
  async report(app) {
    await fillReport(app);
    return app.getButton(app.labels.report.submit);
  },
  async 'report-sent'(app) {
    // A real report would change the sample data for the scenes that follow.
    await app.network.interceptRequests({ path: /reports$/ }, (route) =>
      route.fulfill({ status: 201 }),
    );
    await fillReport(app);
    await app.pressButton(app.labels.report.submit);
    return app.getText(app.labels.report.thanks);
  },
};
