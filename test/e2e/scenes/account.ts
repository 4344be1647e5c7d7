import { createUser, generateEmail } from '../../support/factories.ts';
import { type Scene, signInSampleAccount } from './scene.ts';

const FAVOURITES_REQUEST = { method: 'GET', path: /^\/favourites/ };

async function openTabAs(app, user, tab) {
  await app.open({ user });
  await app.openTab(app.labels.tabs[tab]);
}

async function openSignIn(app) {
  await app.open();
  await app.pressButton(app.labels.tabs.addSpot);
  await app.getByRole('radio', app.labels.signIn.methods.phone).waitFor();
}

async function openFromProfile(app, user, buttonName) {
  await openTabAs(app, user, 'Profile');
  await app.pressButton(buttonName);
}

export const ACCOUNT_SCENES: Record<string, Scene> = {
  async favourites(app) {
    await openTabAs(app, await signInSampleAccount(app, 'contributor'), 'Favourites');
    return app.getButton(app.labels.favourites.clearAll);
  },
  async 'favourites-empty'(app) {
    await openTabAs(app, await createUser(app.backend), 'Favourites');
    return app.getText(app.labels.favourites.empty);
  },
  async 'favourites-loading'(app) {
    await app.network.holdRequests(FAVOURITES_REQUEST);
    await openTabAs(app, await createUser(app.backend), 'Favourites');
    return app.getByRole('progressbar', app.labels.common.loading);
  },
  async 'favourites-error'(app) {
    await app.network.failRequests(FAVOURITES_REQUEST);
    await openTabAs(app, await createUser(app.backend), 'Favourites');
    return app.getText(app.labels.loadError.title);
  },
  async 'favourites-signed-out'(app) {
    await openTabAs(app, undefined, 'Favourites');
    return app.getButton(app.labels.signIn.action);
  },
  async 'my-spots'(app) {
    await openTabAs(app, await signInSampleAccount(app, 'contributor'), 'MySpots');
    return app.getButton(app.labels.share.exportGpx);
  },
  async 'my-spots-empty'(app) {
    await openTabAs(app, await createUser(app.backend), 'MySpots');
    return app.getButton(app.labels.mySpots.addFirst);
  },
  async profile(app) {
    await openTabAs(app, await signInSampleAccount(app, 'moderator'), 'Profile');
    return app.getButton(app.labels.profile.signOut);
  },
  async 'profile-signed-out'(app) {
    await openTabAs(app, undefined, 'Profile');
    return app.getButton(app.labels.signIn.action);
  },
  async 'sign-in'(app) {
    await openSignIn(app);
    return app.getButton(app.labels.signIn.sendCode);
  },
  async 'sign-in-password'(app) {
    await openSignIn(app);
    await app.getByRole('radio', app.labels.signIn.methods.password).click();
    await app.pressButton(app.labels.signIn.action);
    return app.getText(app.labels.password.required);
  },
  async 'sign-in-code'(app) {
    await openSignIn(app);
    await app.requestCode(generateEmail().slice(28));
    return app.getField(app.labels.code.label);
  },
  async 'sign-in-welcome'(app) {
    await openSignIn(app);
    await app.signInWithCode(generateEmail());
    return app.getText(app.labels.displayName.welcomeMessage);
  },
  async 'display-name'(app) {
    await openFromProfile(
      app,
      await signInSampleAccount(app, 'contributor'),
      app.labels.displayName.title,
    );
    return app.getField(app.labels.displayName.title);
  },
  async password(app) {
    await openFromProfile(
      app,
      await signInSampleAccount(app, 'contributor'),
      app.labels.password.change,
    );
    return app.getButton(app.labels.password.forgot);
  },
  async 'blocked-authors'(app) {
    const user = await createUser(app.backend);
    const author = await signInSampleAccount(app, 'cyclist');
    await app.backend.request(user).put(`/me/blocks/${author.id}`).expect(204);
    await openFromProfile(app, user, app.labels.blocks.title);
    return app.getText(author.displayName);
  },
  async about(app) {
    await openFromProfile(app, undefined, app.labels.about.title);
    return app.getText(app.labels.about.tagline);
  },
  async moderation(app) {
    await openFromProfile(
      app,
      await signInSampleAccount(app, 'moderator'),
      app.labels.moderation.title,
    );
    return app.getButton(app.labels.moderation.actions.dismiss).first();
  },
};
