import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

function setFontScale(): void {
  const fontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = fontSizePx / DEFAULT_FONT_SIZE_PX;
}

/** Lets the browser's font size stand in for the system text size. react-native-web reports 1. */
export function reportBrowserFontScale(): void {
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
