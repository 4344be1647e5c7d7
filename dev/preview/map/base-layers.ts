/// <reference types="expo/types/metro-require" />
import L from 'leaflet';
import {
  CenteredTextSymbolizer,
  type Feature,
  leafletLayer,
  type LeafletLayerOptions,
  LineLabelSymbolizer,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import { feature } from 'topojson-client';
import worldAtlas from 'world-atlas/countries-110m.json';

import { MAP_COLORS } from '@/theme/map-styles';
import type { ColorScheme } from '@/theme/palette';

/** Country outlines are too coarse beyond this zoom, where the map shows plain land. */
export const MAX_COUNTRY_ZOOM = 7;

const STREET_BOUNDS = L.latLngBounds([37.7534, -122.4645], [37.7793, -122.4317]);
const PARK_CLASSES = ['park', 'grass', 'wood', 'scrub', 'pitch', 'cemetery'];
const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const STREET_CLASSES = ['tertiary', 'street', 'street_limited', 'link'];
const PATH_CLASSES = ['path', 'pedestrian', 'track', 'service'];

const tileAssets = require.context(
  '../../../node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco',
  false,
  /\.mvt$/,
);

/** The one method of a PMTiles archive that protomaps-leaflet calls. */
const bundledTileArchive = {
  async getZxy(z: number, x: number, y: number): Promise<{ data: ArrayBuffer } | undefined> {
    const fileName = `./${z}-${x}-${y}.mvt`;
    if (!tileAssets.keys().includes(fileName)) return undefined;
    const response = await fetch(tileAssets<string>(fileName)).catch(() => undefined);
    return response && { data: await response.arrayBuffer() };
  },
} as LeafletLayerOptions['url'];

function matchClasses(classes: string[]): PaintRule['filter'] {
  return (_zoom, { props }: Feature) => classes.includes(String(props.class));
}

function createRoadRule(classes: string[], color: string, widthAtZoom16: number): PaintRule {
  const width = (zoom: number): number => widthAtZoom16 * 1.6 ** (zoom - 16);
  return {
    dataLayer: 'road',
    filter: matchClasses(classes),
    symbolizer: new LineSymbolizer({ color, width }),
  };
}

export function createStreetLayer(colorScheme: ColorScheme): L.Layer {
  const colors = MAP_COLORS[colorScheme];
  const labelStyle = {
    font: '11px sans-serif',
    fill: colors.label,
    stroke: colors.labelHalo,
    width: 1.5,
  };
  const layer = leafletLayer({
    sources: { '': { url: bundledTileArchive, maxDataZoom: 15, levelDiff: 0 } },
    attribution: '© OpenStreetMap contributors, Mapbox',
    bounds: STREET_BOUNDS,
    minZoom: 12,
    minNativeZoom: 15,
    paintRules: [
      {
        dataLayer: 'landuse',
        filter: matchClasses(PARK_CLASSES),
        symbolizer: new PolygonSymbolizer({ fill: colors.park }),
      },
      { dataLayer: 'water', symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
      { dataLayer: 'building', symbolizer: new PolygonSymbolizer({ fill: colors.building }) },
      createRoadRule(PATH_CLASSES, colors.road, 1.2),
      createRoadRule(STREET_CLASSES, colors.road, 5),
      createRoadRule(MAIN_ROAD_CLASSES, colors.highway, 7),
    ],
    labelRules: [
      {
        dataLayer: 'poi_label',
        filter: (_zoom, { props }) => Number(props.scalerank) <= 3,
        symbolizer: new CenteredTextSymbolizer(labelStyle),
      },
      { dataLayer: 'road_label', symbolizer: new LineLabelSymbolizer(labelStyle) },
    ],
  });
  // The library declares its layer without Leaflet's base class.
  return layer as unknown as L.Layer;
}

/** Shifts longitudes by 360 degrees where needed, so that no ring jumps across the antimeridian. */
function unwrapRing(ring: number[][]): L.LatLngTuple[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [lat, previousLng];
  });
}

export function createCountryLayer(colorScheme: ColorScheme): L.Layer {
  const topology = worldAtlas as unknown as Parameters<typeof feature>[0];
  const countries = feature(topology, 'countries') as unknown as GeoJSON.FeatureCollection<
    GeoJSON.Polygon | GeoJSON.MultiPolygon
  >;
  const rings = countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .map(unwrapRing);
  const { land, label } = MAP_COLORS[colorScheme];
  const style = { fillColor: land, fillOpacity: 1, color: label, weight: 0.4, interactive: false };
  // A copy of the world on each side keeps the map filled around the antimeridian.
  const polygons = [-360, 0, 360].flatMap((offset) =>
    rings.map((ring) =>
      L.polygon(
        ring.map(([lat, lng]): L.LatLngTuple => [lat, lng + offset]),
        style,
      ),
    ),
  );
  return L.layerGroup(polygons);
}
