import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStyles } from '@/hooks/createStyles';
import { findBaselineItem } from '@/inspection/checklist';
import { getItemHint } from '@/inspection/templates';
import type { InspectionFile, Item } from '@/inspection/types';
import { maxFontScale, sizes, spacing } from '@/theme';

export function Band({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.band}>{children}</View>;
}

export function TextBand({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Band>
      <AppText
        variant="callout"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale.title}
        style={styles.text}
      >
        {text}
      </AppText>
    </Band>
  );
}

/** Says what to get in frame, or why the item was skipped. */
export function HintBand({ file, item }: { file: InspectionFile; item: Item }) {
  const { t } = useTranslation();
  if (item.skipReason !== null) return <TextBand text={t('checklist.skipped', { reason: item.skipReason })} />;
  if (file.baseline && findBaselineItem(file, item)?.photos.length) {
    return <TextBand text={t(`capture.baseline.hints.${file.baseline.context}`)} />;
  }
  return <TextBand text={getItemHint(item)} />;
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.controlOverlay,
  },
  text: { paddingVertical: spacing.xs },
}));
