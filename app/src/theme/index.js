import { Platform, useWindowDimensions } from 'react-native';

export const colors = {
  ink: '#161B33',
  title: '#384684',
  body: '#272727',
  secondary: '#535353',
  primary: '#4F5FDB',
  onPrimary: '#FFFFFF',
  link: '#0B5CDD',
  tint: '#E2F3FC',
  page: '#F5F5F5',
  card: '#FFFFFF',
  divider: '#E6E6E6',
  inputBorder: '#7C86AB',
  muted: '#D0D0D0',
  violet: '#7284FD',
  sky: '#93D9F4',
  teal: '#0E5A7E',
  star: '#D96C00',
  scrim: 'rgba(0, 0, 0, 0.55)',
  frost: 'rgba(255, 255, 255, 0.28)',
};

export const gradients = {
  signature: [colors.violet, colors.sky],
  primary: [colors.primary, '#1477A8'],
  picture: [colors.tint, '#DEE5F7'],
  wash: ['#8CCFE3', '#94B2F0', '#93C4F0', '#5A69B1'],
};

const solid = (color) => [color, color];

/** What a state looks like. It always comes with an icon and words as well. */
export const tones = {
  info: { text: colors.link, fill: colors.tint, stripe: gradients.signature },
  success: { text: '#176420', fill: '#DDFBDF', stripe: solid('#22A032') },
  warning: { text: '#983A08', fill: '#FFF2C5', stripe: solid('#FF9800') },
  danger: { text: '#B10303', fill: '#FFDDDD', stripe: solid('#B10303') },
  neutral: { text: colors.secondary, fill: '#ECECEC', stripe: solid(colors.muted) },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { input: 10, button: 12, card: 14, dialog: 18, pill: 20 };
export const sizes = {
  target: 44,
  control: 48,
  tabBar: 56,
  dialog: 400,
  sheet: 560,
  wide: 600,
  content: 960,
};

export const LARGEST_TEXT = 2;

const family = (name) =>
  Platform.select({ web: `"${name}", system-ui, sans-serif`, default: name });

export const fonts = { regular: family('Pretendard-Regular'), bold: family('Pretendard-Bold') };

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radii.card,
  boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)',
  overflow: 'hidden',
};

export const inputSurface = {
  minHeight: sizes.control,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  borderRadius: radii.input,
  backgroundColor: colors.card,
};

export const contentWidth = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' };

export const centered = { alignItems: 'center', justifyContent: 'center' };

export const circle = (size) => ({
  ...centered,
  width: size,
  height: size,
  borderRadius: size / 2,
});

export const useWide = () => useWindowDimensions().width >= sizes.wide;

/** A width that holds words, and so grows with the phone's text size. */
export const useTextWidth = (width) =>
  width * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' };
const bold = { fontFamily: fonts.bold, fontWeight: 'normal' };

export const navigationTheme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.body,
    border: colors.divider,
    notification: tones.danger.text,
  },
  fonts: { regular, medium: regular, bold, heavy: bold },
};
