export const FONT_FAMILIES = {
  normal: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
};

export const TEXT_SIZES = {
  title: { size: 28, lineHeight: 36 },
  heading: { size: 24, lineHeight: 31 },
  subheading: { size: 19, lineHeight: 26 },
  row: { size: 16, lineHeight: 22 },
  body: { size: 15, lineHeight: 22 },
  label: { size: 14, lineHeight: 19 },
  caption: { size: 13, lineHeight: 18 },
  section: { size: 12, lineHeight: 16 },
};
