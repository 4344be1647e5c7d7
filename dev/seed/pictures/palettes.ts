export const LIGHTINGS = ['morning', 'noon', 'afternoon', 'sunset', 'autumn'] as const;
export type Lighting = (typeof LIGHTINGS)[number];

export interface Palette {
  sky: [top: string, horizon: string];
  sun: { color: string; y: number };
  distance: string;
  lawn: [far: string, near: string];
  foliage: [dark: string, medium: string, light: string];
  water: string;
}

export const PALETTES: Record<Lighting, Palette> = {
  morning: {
    sky: ['#bcdcf0', '#fdf3dc'],
    sun: { color: '#fffbe8', y: 270 },
    distance: '#b3d2cb',
    lawn: ['#b4dba0', '#72b574'],
    foliage: ['#2f7357', '#43906a', '#6bb283'],
    water: '#9fd0e2',
  },
  noon: {
    sky: ['#8fcdf4', '#e3f4fc'],
    sun: { color: '#fff3b8', y: 190 },
    distance: '#a9d3bb',
    lawn: ['#a9d886', '#62ad5c'],
    foliage: ['#2b6e44', '#3d8b52', '#62ab63'],
    water: '#74bde6',
  },
  afternoon: {
    sky: ['#a9d4e4', '#ffe6b3'],
    sun: { color: '#ffedad', y: 290 },
    distance: '#c5d2a4',
    lawn: ['#c6d97f', '#7fae55'],
    foliage: ['#3c6f3a', '#578d42', '#86b054'],
    water: '#92c6d0',
  },
  sunset: {
    sky: ['#9c8fd0', '#ffc48f'],
    sun: { color: '#fff0c2', y: 400 },
    distance: '#b598b5',
    lawn: ['#9db36f', '#4f8557'],
    foliage: ['#274f47', '#376a52', '#5a875b'],
    water: '#e8b5a8',
  },
  autumn: {
    sky: ['#b9d9ea', '#fcebd2'],
    sun: { color: '#fff6d6', y: 240 },
    distance: '#d3c9ad',
    lawn: ['#cfd38a', '#8fab5c'],
    foliage: ['#b4532a', '#d97c32', '#eeab4a'],
    water: '#9cc4d6',
  },
};
