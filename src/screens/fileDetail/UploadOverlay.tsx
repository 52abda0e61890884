import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ProgressRing } from '@/components/ProgressRing';
import { createStyles } from '@/hooks/createStyles';
import type { UploadStatus } from '@/hooks/useUploadStatus';
import { maxFontScale, motion, radii, spacing } from '@/theme';

const INDICATOR_SIZE = 36;

/** Fills a tile. The check is always mounted, so that it fades in when the upload is verified. */
export function UploadOverlay({ status: { state, percentage, label, hasFailed } }: { status: UploadStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVerified = state === 'verified';

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {!isVerified && (
        <View style={[styles.scrim, hasFailed && styles.failedScrim]}>
          {hasFailed ? (
            <IconCircle icon="alert" size={INDICATOR_SIZE} color="background" backgroundColor="error" />
          ) : (
            <ProgressRing
              progress={percentage / 100}
              size={INDICATOR_SIZE}
              color="textOnOverlay"
              trackColor="trackOnOverlay"
            >
              <Icon name={state === 'uploading' ? 'arrow-up' : 'time-outline'} size={18} color="textOnOverlay" />
            </ProgressRing>
          )}
          <AppText
            variant="footnoteStrong"
            color="textOnOverlay"
            align="center"
            maxFontSizeMultiplier={maxFontScale.title}
          >
            {state === 'uploading' ? t('fileDetail.upload.percentage', { percentage }) : label}
          </AppText>
        </View>
      )}
      <Animated.View
        style={[
          styles.check,
          { opacity: isVerified ? 1 : 0, transitionProperty: 'opacity', transitionDuration: motion.fadeDurationMs },
        ]}
      >
        <Icon name="checkmark" size={14} color="background" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.controlOverlay,
  },
  failedScrim: { borderWidth: 3, borderColor: colors.error },
  check: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
}));
