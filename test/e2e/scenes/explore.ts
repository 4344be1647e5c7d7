import { MAP_REQUEST } from '../support/network-monitor.ts';
import type { Scene } from './scene.ts';

const OAK = 'Under the big oak';

async function openMap(app) {
  await app.open();
  await app.getMarkers().first().waitFor({ state: 'attached' });
}

async function searchFor(app, text) {
  await app.open();
  await app.pressButton(app.labels.search.placeholder);
  await app.page.getByRole('searchbox').fill(text);
}

export const EXPLORE_SCENES: Record<string, Scene> = {
  async explore(app) {
    await openMap(app);
    await app.getMarkers(OAK).dispatchEvent('click');
    return app.getSpotRow(OAK);
  },
  async 'explore-list'(app) {
    await openMap(app);
    await app.getByRole('checkbox', app.labels.filters.picnic).click();
    await app.openSpotList();
    return app.getSpotRow(OAK);
  },
  async 'explore-empty'(app) {
    await app.page.context().setGeolocation({ latitude: 37.7608, longitude: -122.4435 });
    await app.open();
    return app.getText(app.labels.map.noSpots.title);
  },
  async 'explore-no-matches'(app) {
    await app.page.context().setGeolocation({ latitude: 37.7608, longitude: -122.4435 });
    await app.open();
    await app.getByRole('checkbox', app.labels.filters.picnic).click();
    return app.getText(app.labels.map.noMatches.title);
  },
  async 'explore-offline'(app) {
    await openMap(app);
    await app.network.setOffline(true);
    return app.getText(app.labels.offline.banner);
  },
  async 'explore-error'(app) {
    await app.network.failRequests(MAP_REQUEST);
    await app.open();
    return app.getToast(app.labels.errors.network);
  },
  async filters(app) {
    await openMap(app);
    await app.openFilters();
    await app.getByRole('checkbox', app.labels.spotTypes.table).click();
    await app.getByRole('switch', app.labels.filters.nearbyOnly).click();
    await app.getByRole('radio', app.labels.features.shaded).click();
    return app.getButton(app.labels.filters.apply);
  },
  async 'filters-without-location'(app) {
    await app.page.context().clearPermissions();
    await app.open();
    await app.openFilters();
    await app.getButton(app.labels.location.enable).scrollIntoViewIfNeeded();
    return app.getText(app.labels.filters.locationHint);
  },
  async 'search-prompt'(app) {
    await searchFor(app, '');
    return app.getText(app.labels.search.prompt);
  },
  async search(app) {
    await searchFor(app, 'san fran');
    return app.getText('San Francisco').first();
  },
  async 'search-empty'(app) {
    await searchFor(app, 'qqxxzz');
    return app.getText(app.labels.search.noResults);
  },
};
