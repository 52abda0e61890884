import { Platform, type TextStyle } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F3F3F5',
  surfaceStrong: '#E4E4E9',
  surfaceSelected: '#FFFFFF',
  separator: '#DCDCE1',
  textPrimary: '#111113',
  textSecondary: '#5F6068',
  success: '#08754E',
  successSurface: '#E1F3EA',
  warning: '#965700',
  warningSurface: '#FFF0D1',
  error: '#BE241A',
  errorSurface: '#FDEAE8',
  info: '#0B5CC7',
  infoSurface: '#E3EEFD',
  controlOverlay: 'rgba(0, 0, 0, 0.64)',
  textOnOverlay: '#FFFFFF',
  trackOnOverlay: 'rgba(255, 255, 255, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.47)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  transparent: 'transparent',
};

export type ColorToken = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type AppearancePreference = ColorScheme | 'system';

const darkColors: Record<ColorToken, string> = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  surfaceStrong: '#2E2E32',
  surfaceSelected: '#48484E',
  separator: '#36363B',
  textPrimary: '#FFFFFF',
  textSecondary: '#A8A8B0',
  success: '#3DD698',
  successSurface: '#0F3024',
  warning: '#FFC053',
  warningSurface: '#38290C',
  error: '#FF8177',
  errorSurface: '#3A1512',
  info: '#7DB7FF',
  infoSurface: '#122946',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorToken, string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

/** Each status tone names a foreground colour, and `${tone}Surface` its background. */
export type StatusTone = 'info' | 'success' | 'warning' | 'error';

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 13, fontWeight: '600' },
  monospace: { fontSize: 13, lineHeight: 20, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Titles start large, so they follow the system's text size less far. */
export const maxFontScale = { toolbar: 1.1, title: 1.4, text: 2 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 20 } as const;

export const radii = { thumbnail: 8, photo: 14, card: 20, sheet: 32, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, row: 48, badge: 24, focusRing: 2 } as const;

export const motion = {
  pressScale: 0.97,
  pressDurationMs: 100,
  reducedFadeDurationMs: 150,
  fadeDurationMs: 200,
  shutterDimDurationMs: 80,
  thumbnailMoveDurationMs: 280,
  stampDurationMs: 320,
  ringDrawDurationMs: 640,
  sheetSpring: { damping: 28, stiffness: 280, mass: 1 },
} as const;
