import {
  AMENITY_TYPES,
  type AroundItem,
  buildSpotAppUrl,
  buildSpotPageUrl,
  buildUniversalDirectionsUrl,
  formatDestination,
  isImportedSpot,
  type Language,
  listSpotFeatures,
  OSM_COPYRIGHT_URL,
  OSM_CREDIT,
  type Spot,
  SPOT_DETAILS,
} from '@gingham/contract';
import type { TFunction } from 'i18next';

import { ICONS } from './icons.ts';
import type { Page } from './page-renderer.ts';

interface Badge {
  icon: string;
  label: string;
}

function listBadges(spot: Spot, t: TFunction): Badge[] {
  const knownDetails = SPOT_DETAILS.filter((detail) => spot[detail] !== null);
  return [
    ...listSpotFeatures(spot).map((key) => ({
      icon: ICONS[key],
      label: t(`features.${key}`),
    })),
    ...knownDetails.map((key) => ({
      icon: ICONS[key],
      label: t(`details.${key}.${spot[key] ? 'yes' : 'no'}`),
    })),
  ];
}

function listAmenities(aroundItems: AroundItem[], t: TFunction): object[] {
  return AMENITY_TYPES.flatMap((type) =>
    aroundItems
      .filter(({ spot }) => spot.type === type)
      .map(({ spot, distanceM }) => ({
        id: spot.id,
        type,
        distanceM,
        icon: ICONS[type],
        label: t(`amenities.${type}`),
      })),
  );
}

function formatDate(isoDate: string, language: Language): string {
  const locale = language === 'en' ? 'en-GB' : language;
  return new Date(isoDate).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

function buildOpenGraph(spot: Spot, labels: string[], publicUrl: string): object {
  const [coverPhoto] = spot.photos;
  return {
    url: buildSpotPageUrl(publicUrl, spot.id),
    description: spot.description ?? labels.join(' · '),
    imageUrl: coverPhoto ? `${publicUrl}/photos/${coverPhoto.id}` : `${publicUrl}/static/icon.png`,
    card: coverPhoto ? 'summary_large_image' : 'summary',
  };
}

export function createSpotPage(spot: Spot, aroundItems: AroundItem[], publicUrl: string): Page {
  return (t, language) => {
    const typeLabel = t(`spotTypes.${spot.type}`);
    const badges = listBadges(spot, t);
    const photoCount = spot.photos.length;
    return {
      template: 'spotPage',
      title: spot.name ?? typeLabel,
      openGraph: buildOpenGraph(spot, [typeLabel, ...badges.map(({ label }) => label)], publicUrl),
      labels: t('spotPage.labels', { returnObjects: true }),
      icons: ICONS,
      spot,
      typeLabel,
      typeIcon: ICONS[spot.type],
      badges,
      photos: spot.photos.map((photo, index) => ({
        ...photo,
        alt: t('spotPage.photoAlt', { number: index + 1, total: photoCount }),
        counter: photoCount > 1 ? `${index + 1}/${photoCount}` : null,
      })),
      amenities: listAmenities(aroundItems, t),
      credit: isImportedSpot(spot) ? { text: OSM_CREDIT, url: OSM_COPYRIGHT_URL } : null,
      addedText: t('spotPage.added', { date: formatDate(spot.createdAt, language) }),
      confirmedText:
        spot.lastConfirmedOn &&
        t('spotPage.confirmed', { date: formatDate(spot.lastConfirmedOn, language) }),
      coordinates: formatDestination(spot).replace(',', ', '),
      directionsUrl: buildUniversalDirectionsUrl(spot),
      appUrl: buildSpotAppUrl(spot.id),
    };
  };
}
