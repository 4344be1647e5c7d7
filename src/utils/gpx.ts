import {
  buildSpotPageUrl,
  isImportedSpot,
  OSM_COPYRIGHT_URL,
  OSM_CREDIT,
  type Spot,
} from '@gingham/contract';
import XmlBuilder from 'fast-xml-builder';
import type { TFunction } from 'i18next';

import { getSpotTitle } from './spot-title';

const COORDINATE_DECIMALS = 7;

/** The server stores these two code points, but XML 1.0 cannot represent them. */
const XML_NONCHARACTERS = /[\uFFFE\uFFFF]/g;

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false, format: true });

/** GPX allows a longitude of -180 but not of 180. */
function formatLongitude(lng: number): string {
  const rounded = lng.toFixed(COORDINATE_DECIMALS);
  return Number(rounded) === 180 ? `-${rounded}` : rounded;
}

/** A GPX 1.1 document with one waypoint per spot. The schema fixes the order of the elements. */
export function buildGpx(spots: Spot[], serverUrl: string, t: TFunction): string {
  const waypoints = spots.map((spot) => ({
    '@_lat': spot.lat.toFixed(COORDINATE_DECIMALS),
    '@_lon': formatLongitude(spot.lng),
    name: getSpotTitle(spot, t),
    desc: spot.description ?? undefined,
    src: isImportedSpot(spot) ? OSM_CREDIT : undefined,
    link: { '@_href': buildSpotPageUrl(serverUrl, spot.id) },
    type: t(`spotTypes.${spot.type}`),
  }));
  const osmMetadata = { copyright: { '@_author': OSM_CREDIT, license: OSM_COPYRIGHT_URL } };
  const document = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Gingham',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: spots.some(isImportedSpot) ? osmMetadata : undefined,
      wpt: waypoints,
    },
  });
  return document.replace(XML_NONCHARACTERS, '');
}
