import type { MapStyleElement } from 'react-native-maps';

import type { ColorScheme } from './palette';

export const MAP_COLORS = {
  light: {
    land: '#F3F1EC',
    park: '#CFE8BF',
    water: '#B3D9F2',
    building: '#E6E2DA',
    road: '#FFFFFF',
    highway: '#FCEFC7',
    label: '#55606B',
    labelHalo: '#FFFFFF',
  },
  dark: {
    land: '#1A211F',
    park: '#1B3527',
    water: '#14303F',
    building: '#232B28',
    road: '#38443F',
    highway: '#524C36',
    label: '#B5C2BB',
    labelHalo: '#0F1512',
  },
};

function buildGoogleMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const colors = MAP_COLORS[colorScheme];
  const fillFeature = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    fillFeature('all', colors.land),
    fillFeature('poi.park', colors.park),
    fillFeature('water', colors.water),
    fillFeature('road', colors.road),
    fillFeature('road.highway', colors.highway),
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.building }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.labelHalo }] },
    // Google's own pins would be mistaken for spots.
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: buildGoogleMapStyle('light'),
  dark: buildGoogleMapStyle('dark'),
};
