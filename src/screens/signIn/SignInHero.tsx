import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import carWheel from '@assets/illustrations/car-wheel.jpg';
import entranceDoor from '@assets/illustrations/entrance-door.jpg';
import livingRoomWall from '@assets/illustrations/living-room-wall.jpg';

import { AppText } from '@/components/AppText';
import { PhotoStack } from '@/components/PhotoStack';
import { SealMark } from '@/components/SealMark';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { spacing } from '@/theme';

/** The height that the name, the form and the insets need. The illustration gets the rest. */
const RESERVED_HEIGHT = 470;
const NOTICE_HEIGHT = 100;
const PASSKEY_BUTTON_HEIGHT = 66;
const STACK_ASPECT_RATIO = 1.35;
const MIN_STACK_WIDTH = 170;
const MAX_STACK_WIDTH = 350;
const STANDALONE_MARK_SIZE = 80;

export function SignInHero({ noticeCount, hasPasskeyButton }: { noticeCount: number; hasPasskeyButton: boolean }) {
  const { t } = useTranslation();
  const extraHeight = noticeCount * NOTICE_HEIGHT + (hasPasskeyButton ? PASSKEY_BUTTON_HEIGHT : 0);
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - (RESERVED_HEIGHT + extraHeight) * fontScale - useKeyboardHeight();
  const stackWidth = Math.min(MAX_STACK_WIDTH, availableHeight * STACK_ASPECT_RATIO);
  const markSize = stackWidth / 4;

  return (
    <View style={styles.hero}>
      {stackWidth >= MIN_STACK_WIDTH && (
        <PhotoStack maxWidth={stackWidth} markSize={markSize} mark={<SealMark size={markSize} hasHalo />}>
          <Image source={carWheel} alt="" style={StyleSheet.absoluteFill} />
          <Image source={entranceDoor} alt="" style={StyleSheet.absoluteFill} />
          <Image source={livingRoomWall} alt="" style={StyleSheet.absoluteFill} />
        </PhotoStack>
      )}
      {stackWidth < MIN_STACK_WIDTH && availableHeight >= STANDALONE_MARK_SIZE && (
        <SealMark size={STANDALONE_MARK_SIZE} />
      )}
      <AppText role="heading" variant="largeTitle" align="center">
        {t('signIn.appName')}
      </AppText>
      {availableHeight >= 0 && (
        <AppText color="textSecondary" align="center" style={styles.tagline}>
          {t('signIn.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  tagline: { maxWidth: 260 },
});
