import { FONT_FAMILIES } from '../src/ui/tokens';

const FONTS = [
  { fontFamily: FONT_FAMILIES.regular, weight: 400, variant: '400Regular' },
  { fontFamily: FONT_FAMILIES.medium, weight: 500, variant: '500Medium' },
  { fontFamily: FONT_FAMILIES.semibold, weight: 600, variant: '600SemiBold' },
  { fontFamily: FONT_FAMILIES.bold, weight: 700, variant: '700Bold' },
];

function getFontPath(variant: string): string {
  return `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;
}

/** Makes expo-font embed the fonts, so that the first screen does not wait for them to load. */
export const FONT_OPTIONS = {
  ios: { fonts: FONTS.map(({ variant }) => getFontPath(variant)) },
  android: {
    fonts: FONTS.map(({ fontFamily, weight, variant }) => ({
      fontFamily,
      fontDefinitions: [{ path: getFontPath(variant), weight }],
    })),
  },
};
