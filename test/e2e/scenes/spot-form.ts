import { renderPicture } from '../../../dev/seed/pictures/render-picture.ts';
import { createUser } from '../../support/factories.ts';
import { UPLOAD_REQUEST } from '../support/network-monitor.ts';
import { findSampleSpot, type Scene } from './scene.ts';

/** Away from the sample spots, so that a spot saved here appears in no other scene. */
const REMOTE_POSITION = { lat: 37.7763, lng: -122.4346 };

async function openAt(app, { lat, lng }) {
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng });
  await app.open({ user: await createUser(app.backend) });
}

async function addSamplePhotos(app) {
  await openAt(app, REMOTE_POSITION);
  await app.startSpot({ type: 'table' });
  await app.advanceToPhotos();
  const buffers = await Promise.all(
    findSampleSpot('Under the big oak').photos.map(({ picture }) => renderPicture(picture)),
  );
  await app.pickPhotos(
    buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
  );
}

export const SPOT_FORM_SCENES: Record<string, Scene> = {
  async 'form-position'(app) {
    await app.open({ user: await createUser(app.backend) });
    await app.pressButton(app.labels.tabs.addSpot);
    return app.getText(app.labels.form.dragHint);
  },
  async 'form-details'(app) {
    await openAt(app, REMOTE_POSITION);
    await app.startSpot({ name: 'Sunset bench' });
    return app.getText('12/60');
  },
  async 'form-duplicate'(app) {
    await openAt(app, findSampleSpot('Under the big oak').fields);
    await app.startSpot({ type: 'table' });
    await app.pressButton(app.labels.form.next);
    return app.getText(app.labels.duplicate.title);
  },
  async 'form-attributes'(app) {
    await openAt(app, REMOTE_POSITION);
    await app.startSpot();
    await app.advanceToStep('attributes');
    await app.page.getByRole('switch').first().click();
    return app.getText(app.labels.features.calm);
  },
  async 'form-leave'(app) {
    await openAt(app, REMOTE_POSITION);
    await app.startSpot();
    await app.pressButton(app.labels.common.close);
    return app.getText(app.labels.draft.leaveQuestion);
  },
  async 'form-photos'(app) {
    // An earlier run of this scene saved a spot here, which would raise the duplicate warning.
    await app.backend.database.pool.query(
      `UPDATE spots SET lat = 0 WHERE lat = ${REMOTE_POSITION.lat}`,
    );
    await addSamplePhotos(app);
    // The first upload succeeds, the second fails and the third stays in progress.
    const routeHandlers = [(route) => route.fallback(), (route) => route.abort(), () => {}];
    await app.network.interceptRequests(UPLOAD_REQUEST, (route) => routeHandlers.shift()(route));
    await app.pressButton(app.labels.common.save);
    return app.getText(app.labels.photos.failed);
  },
};
