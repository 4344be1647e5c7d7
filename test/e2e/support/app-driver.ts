import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { expect, type Locator, type Page } from '@playwright/test';

import type { en } from '../../../src/i18n/locales/en.ts';
import type { Backend } from '../../support/backend.ts';
import { createImage } from '../../support/factories.ts';
import { ANY_REQUEST, NetworkMonitor } from './network-monitor.ts';

type Name = string | RegExp;

/** A point on the map that no control covers at 390×844. */
const MAP_POINT = { x: 20, y: 300 };

/** Playwright compiles the app's files as CommonJS, so they have no named exports to import. */
function loadLabels(language: string): typeof en {
  return createRequire(import.meta.url)(`../../../src/i18n/locales/${language}.ts`)[language];
}

export async function createPhotoFile(options = {}) {
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(options).jpeg().toBuffer(),
  };
}

/** Operates the app as a user does, finding controls by role and name. */
export class AppDriver {
  readonly network: NetworkMonitor;
  /** The app's text in the browser's language. */
  readonly labels: typeof en;

  constructor(
    readonly page: Page,
    readonly backend: Backend,
    locale: string,
  ) {
    this.network = new NetworkMonitor(page);
    this.labels = loadLabels(locale.slice(0, 2));
  }

  /** Adds safe-area insets, and records external URLs in place of opening them. */
  async emulatePhone() {
    const hasNotch = this.page.viewportSize().height > 700;
    const session = await this.page.context().newCDPSession(this.page);
    const insets = hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    // A navigation resets the override. The call fails if the page has closed in the meantime.
    this.page.on('framenavigated', () =>
      session.send('Emulation.setSafeAreaInsetsOverride', { insets }).catch(() => {}),
    );
    await this.page.addInitScript(() => {
      window.openedUrls = [];
      window.open = (url) => void window.openedUrls.push(url);
    });
  }

  async open({ user = undefined, path = '/' } = {}) {
    if (user) await this.storeSession(user);
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeAttached();
  }

  /** Restarts without a connection, once the device has stored `storedText`. */
  async restartOffline(storedText: string) {
    await this.waitUntilStored(storedText);
    // The browser's own offline mode would also block the preview's files.
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false }),
    );
    await this.network.failRequests(ANY_REQUEST);
    await this.open();
  }

  async waitUntilStored(text: string) {
    await expect.poll(async () => JSON.stringify(await this.readDeviceStorage())).toContain(text);
  }

  async openSpot(spot: { id: string }, user = undefined) {
    await this.open({ user, path: `/s/${spot.id}` });
    await expect(this.getButton(this.labels.spot.directions)).toBeVisible();
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getField(name: Name) {
    return this.getByRole('textbox', name);
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getToast(text: Name) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  /** A list row or the preview card. Its accessible name starts with the spot's title. */
  getSpotRow(title: string) {
    return this.getButton(new RegExp(`^${title}(,|$)`));
  }

  /** From top to bottom. A recycling list's DOM order is not its visual order. */
  listRowTitles(titlePattern: string) {
    return this.getSpotRow(titlePattern).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.ariaLabel.split(',')[0]),
    );
  }

  /** A marker's test id is its spot's name, or else its type, or `cluster-` and a count. */
  getMarkers(testId: string | RegExp = /./) {
    return this.page.locator('.leaflet-marker-pane').getByTestId(testId);
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  pressDialogButton(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name: string) {
    return this.getByRole('tab', name).click();
  }

  openFilters() {
    return this.pressButton(new RegExp(`^${this.labels.filters.title}`));
  }

  openSpotList() {
    return this.page
      .getByRole('button', { expanded: false })
      .and(this.page.locator('[aria-expanded]'))
      .click();
  }

  async drag(from: { x: number; y: number }, deltaX: number, deltaY: number) {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    // A gesture ignores the movement before it activates, so each step must be short.
    const steps = Math.max(8, Math.ceil(Math.hypot(deltaX, deltaY) / 20));
    await mouse.move(from.x + deltaX, from.y + deltaY, { steps });
    // Resting before the release prevents inertia, so the distance is exact.
    await this.page.waitForTimeout(100);
    await mouse.up();
  }

  panMap(deltaX: number, deltaY = 0) {
    return this.drag(MAP_POINT, deltaX, deltaY);
  }

  async expectMapCenter({ lat, lng }) {
    await expect
      .poll(() => this.network.getLastQueriedCenter())
      .toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
  }

  async swipeLeft(target: Locator) {
    const { x, y, width, height } = await target.boundingBox();
    await this.drag({ x: x + width - 20, y: y + height / 2 }, -240, 0);
  }

  async pickPhotos(files: { name: string; mimeType: string; buffer: Buffer }[]) {
    await this.pressButton(this.labels.photos.add);
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.labels.photos.library);
    await (await fileChooser).setFiles(files);
    await expect(this.getButton(this.labels.photos.add)).toHaveAttribute('aria-busy', 'false');
  }

  /** Opens Add spot and fills in step 2, without leaving it. */
  async startSpot({ type = 'bench', name = '' } = {}) {
    await this.pressButton(this.labels.tabs.addSpot);
    await this.pressButton(this.labels.form.next);
    await this.getByRole('radio', this.labels.spotTypes[type]).click();
    await this.getField(this.labels.fields.name).fill(name);
  }

  async advanceToStep(step: keyof typeof en.form.steps) {
    await this.pressButton(this.labels.form.next);
    await expect(this.getByRole('heading', this.labels.form.steps[step])).toBeVisible();
  }

  /** From step 2 of the spot form to step 4. */
  async advanceToPhotos() {
    await this.advanceToStep('attributes');
    await this.advanceToStep('photos');
  }

  /** Opens the app as `user` and fills in the spot form up to Save. */
  async fillSpotForm(user, { name = 'Sunset bench', photoCount = 0 } = {}) {
    await this.open({ user });
    await this.startSpot({ name });
    await this.advanceToPhotos();
    if (photoCount > 0) await this.pickPhotos(Array(photoCount).fill(await createPhotoFile()));
  }

  async expectSpotDetail(title: string) {
    await expect(this.getButton(this.labels.spot.directions)).toBeVisible();
    await expect(this.getByRole('heading', title)).toBeVisible();
  }

  async fetchOwnSpots(user) {
    return (await this.backend.request(user).get('/me/spots').expect(200)).body.items;
  }

  async fetchFavouriteIds(user) {
    const { body } = await this.backend.request(user).get('/favourites').expect(200);
    return body.items.map(({ spotId }) => spotId);
  }

  /** Presses a button that shares a file, which the preview downloads, and returns its text. */
  async readSharedFile(buttonName: string) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async requestCode(email: string) {
    await this.getField(this.labels.signIn.email).fill(email);
    await this.pressButton(this.labels.signIn.sendCode);
  }

  async enterCode(email: string) {
    await this.getField(this.labels.code.label).fill(await this.backend.mailbox.readCode(email));
  }

  async signInWithCode(email: string) {
    await this.requestCode(email);
    await this.enterCode(email);
  }

  async revokeSessions(user: { id: string }) {
    this.network.allowFailedRequests();
    await this.backend.database.pool.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  }

  listOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.openedUrls);
  }

  readDeviceStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async writeDeviceStorage(entries: Record<string, string>) {
    // Any page of the origin that does not start the app will do.
    await this.page.goto('/metadata.json');
    await this.page.evaluate((values) => Object.assign(localStorage, values), entries);
  }

  private async storeSession(user: { token: string }) {
    const { body } = await this.backend.request(user).get('/me').expect(200);
    await this.writeDeviceStorage({
      'preview.token': user.token,
      'gingham.v1.session': JSON.stringify({ user: body }),
    });
  }
}
