const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"' };

/** Reverses Handlebars' escaping. */
export function decodeEntities(text: string) {
  return text.replace(/&(?:#x(\w+)|(\w+));/g, (_entity, hexDigits, name) =>
    name ? NAMED_ENTITIES[name] : String.fromCodePoint(parseInt(hexDigits, 16)),
  );
}

export function getMetaContent(html: string, property: string) {
  return decodeEntities(html.match(`<meta property="${property}" content="([^"]*)">`)[1]);
}

export function listLinkUrls(html: string) {
  return [...html.matchAll(/<a [^>]*href="([^"]*)"/g)].map(([, url]) => decodeEntities(url));
}

export function listResourceUrls(html: string) {
  return [...html.matchAll(/<(?:link|img) [^>]*(?:href|src)="([^"]*)"/g)].map(([, url]) => url);
}
