const light = {
  background: '#FFFFFF',
  surface: '#F7F8FA',
  card: '#FFFFFF',
  line: '#E5E7EB',
  control: '#8B93A1',
  foreground: '#111827',
  muted: '#6B7280',
  primary: '#047857',
  'primary-tint': '#ECFDF5',
  'on-primary': '#FFFFFF',
  /** Decoration only: its contrast is too low for text. */
  accent: '#10B981',
  danger: '#DC2626',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  neutral: '#4B5563',
  'neutral-tint': '#F1F2F5',
  inverse: '#1F2937',
  'on-inverse': '#FFFFFF',
  scrim: '#111827A6',
  backdrop: '#000000',
  bench: '#047857',
  'bench-tint': '#E3F3ED',
  table: '#B45309',
  'table-tint': '#FDF3E3',
  viewpoint: '#7C3AED',
  'viewpoint-tint': '#F2EBFD',
  fountain: '#0369A1',
  'fountain-tint': '#E4F1F8',
  toilet: '#BE185D',
  'toilet-tint': '#FBE9F0',
  bin: '#475569',
  'bin-tint': '#ECEEF1',
};

export type ColorToken = keyof typeof light;
/** The colours that have a matching `-tint` background. */
export type TintedColorToken = {
  [Token in ColorToken]: `${Token}-tint` extends ColorToken ? Token : never;
}[ColorToken];
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#0F1512',
  surface: '#18201D',
  card: '#202A26',
  line: '#313D38',
  control: '#75847D',
  foreground: '#F1F5F3',
  muted: '#A3B1AA',
  primary: '#4ADEA4',
  'primary-tint': '#12352A',
  'on-primary': '#06231A',
  accent: '#10B981',
  danger: '#FB8A8A',
  warning: '#FCD34D',
  'warning-tint': '#3A2E10',
  neutral: '#C3CEC8',
  'neutral-tint': '#29332F',
  inverse: '#38453F',
  'on-inverse': '#FFFFFF',
  scrim: '#000000B3',
  backdrop: '#000000',
  bench: '#4ADEA4',
  'bench-tint': '#12352A',
  table: '#F9B556',
  'table-tint': '#3B2A12',
  viewpoint: '#C0A5FB',
  'viewpoint-tint': '#2E2449',
  fountain: '#6CC5F5',
  'fountain-tint': '#123042',
  toilet: '#F792C1',
  'toilet-tint': '#421C2E',
  bin: '#B4C0D0',
  'bin-tint': '#29313C',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
