import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { Stack } from 'expo-router';
import { HeaderBackContext } from 'expo-router/react-navigation';
import { use, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Theme } from '@/theme';

import { navigateBack } from '../navigation';
import type { HeaderProps } from '../types';
import { AndroidToolbars } from './AndroidToolbars';
import { IosToolbars } from './IosToolbars';
import { TwoLineTitle } from './TwoLineTitle';
import { useGuardedPress } from './useGuardedPress';
import { usePillMaxWidth } from './usePillMaxWidth';
import { useSystemTheme } from './useSystemTheme';

export const HAS_LARGE_TITLES = Platform.OS === 'ios';

const Toolbars = Platform.OS === 'ios' ? IosToolbars : AndroidToolbars;

function getHeaderStyle(header: HeaderProps, { colors }: Theme): ComponentProps<typeof Stack.Header> {
  if (header.largeTitle && HAS_LARGE_TITLES) {
    return {
      transparent: true,
      // Liquid Glass fades the content beneath the header by itself.
      blurEffect: isLiquidGlassAvailable() ? undefined : 'systemChromeMaterial',
      largeStyle: { backgroundColor: colors.transparent },
    };
  }
  if (header.floatsOver === 'photo') {
    const backgroundColor = isLiquidGlassAvailable() ? colors.transparent : colors.backdrop;
    return { transparent: true, style: { backgroundColor } };
  }
  return { transparent: !!header.floatsOver, style: { backgroundColor: colors.background } };
}

/** Configures the native stack's header while it is mounted, and draws nothing in the screen. */
export function DeviceHeader(header: HeaderProps) {
  const { navigation, onNavigate, title = '', subtitle } = header;
  const { t } = useTranslation();
  const theme = useSystemTheme();
  const pillMaxWidth = usePillMaxWidth(header);
  const navigate = useGuardedPress(onNavigate ?? navigateBack);
  const largeTitle = HAS_LARGE_TITLES ? header.largeTitle : undefined;
  const hasPreviousScreen = use(HeaderBackContext) !== undefined;
  const hasSystemBackButton = navigation === 'back' && !onNavigate && hasPreviousScreen;
  const navigationButton =
    navigation && !hasSystemBackButton
      ? { type: navigation, label: t(`common.${navigation}`), onPress: navigate }
      : undefined;
  const isOnDarkBackground = header.floatsOver === 'photo' && !isLiquidGlassAvailable();
  const tintColor = theme.colors[isOnDarkBackground ? 'textOnOverlay' : 'textPrimary'];
  const { style, ...headerStyle } = getHeaderStyle(header, theme);

  return (
    <>
      <Stack.Header {...headerStyle} style={[style, { color: tintColor, shadowColor: 'transparent' }]} />
      {/* Without this title, VoiceOver and the long-press menu would show the previous route's name. */}
      <Stack.Screen.BackButton hidden={!hasSystemBackButton} displayMode="minimal">
        {t('common.back')}
      </Stack.Screen.BackButton>
      {subtitle ? (
        <Stack.Title asChild>
          <TwoLineTitle title={title} subtitle={subtitle} />
        </Stack.Title>
      ) : (
        <Stack.Title large={!!largeTitle}>{largeTitle ?? title}</Stack.Title>
      )}
      <Toolbars {...header} navigationButton={navigationButton} pillMaxWidth={pillMaxWidth} tintColor={tintColor} />
    </>
  );
}
