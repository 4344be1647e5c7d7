import { LANGUAGES } from '@gingham/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { listResourceUrls } from './html.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

const backend = await startBackend();
afterAll(() => backend.stop());

describe('pages', () => {
  test.each([
    ['de-CH,de;q=0.9,en;q=0.8', 'de', 'Nutzungsbedingungen'],
    ['es,fr;q=0.5', 'fr', 'Conditions d’utilisation'],
    ['ja', 'en', 'Terms of use'],
  ])('answer Accept-Language %s in %s', async (header, language, title) => {
    const { text } = await backend
      .request()
      .get('/terms')
      .set('Accept-Language', header)
      .expect(200);

    expect(text).toContain(`<html lang="${language}">`);
    expect(text).toContain(`<h1>${title}</h1>`);
  });

  describe.each(['/terms', '/privacy'])('%s', (path) => {
    test.each(LANGUAGES)('has every value filled in, in %s', async (language) => {
      const { text } = await backend
        .request()
        .get(path)
        .set('Accept-Language', language)
        .expect(200);

      expect(text).toMatch(/<p>[^<]*contact@gingham\.example/);
      expect(text).not.toContain('{{');
    });
  });

  test('load their resources from this server, cacheable', async () => {
    const urls = listResourceUrls((await backend.request().get('/privacy')).text);

    expect(urls).toContain('/static/base.css');
    for (const url of urls) {
      expect(url).toMatch(/^\/static\//);
      await backend.request().get(url).expect(200).expect('Cache-Control', 'public, max-age=3600');
    }
  });

  test('get their font from this server', async () => {
    const { text: css } = await backend.request().get('/static/nunito/index.css');
    const [, fontPath] = css.match(/url\(\.\/(.*?)\)/);

    await backend
      .request()
      .get(`/static/nunito/${fontPath}`)
      .expect(200)
      .expect('Content-Type', 'font/woff2');
  });

  test('have a security policy that allows no script and works over plain http', async () => {
    const policy = (await backend.request().get('/terms')).headers['content-security-policy'];

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  });
});

describe('association files', async () => {
  const configuredBackend = await startBackend({
    IOS_APP_ID: 'ABCDE12345.com.example.gingham',
    ANDROID_PACKAGE: 'com.example.gingham',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });
  afterAll(() => configuredBackend.stop());

  test.each(['apple-app-site-association', 'assetlinks.json'])(
    '%s is absent unless the settings name the app',
    async (fileName) => {
      await backend.request().get(`/.well-known/${fileName}`).expect(404);
    },
  );

  test('let the iOS app open spot pages', async () => {
    await configuredBackend
      .request()
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /^application\/json/)
      .expect(200, {
        applinks: {
          details: [{ appIDs: ['ABCDE12345.com.example.gingham'], components: [{ '/': '/s/*' }] }],
        },
      });
  });

  test('name the Android package and its certificate', async () => {
    await configuredBackend
      .request()
      .get('/.well-known/assetlinks.json')
      .expect(200, [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: 'com.example.gingham',
            sha256_cert_fingerprints: [FINGERPRINT],
          },
        },
      ]);
  });
});
