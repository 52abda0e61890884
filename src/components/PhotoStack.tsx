import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { radii, spacing } from '@/theme';

// Ratios of the stack's width.
const CARD_WIDTH_RATIO = 150 / 350;
const SIDE_OFFSET_X_RATIO = 87 / 350;
const SIDE_OFFSET_Y_RATIO = 16 / 350;

const MAX_WIDTH_TO_WINDOW_HEIGHT = 0.42;
const SIDE_ROTATION_DEGREES = 9;
const BORDER_WIDTH = 4;

interface PhotoStackProps {
  /** The left, centre and right card. Each is centred in a 3:4 frame; give a photo `StyleSheet.absoluteFill`. */
  children: [ReactNode, ReactNode, ReactNode];
  /** Centred on the bottom edge of the centre card. */
  mark: ReactNode;
  /** The `size` of `mark`. */
  markSize: number;
  /** The stack is smaller in a narrow or short window. */
  maxWidth?: number;
}

export function PhotoStack({ children: [left, center, right], mark, markSize, maxWidth = 350 }: PhotoStackProps) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const width = Math.min(
    maxWidth,
    windowSize.width - 2 * spacing.gutter,
    windowSize.height * MAX_WIDTH_TO_WINDOW_HEIGHT,
  );
  const cardWidth = width * CARD_WIDTH_RATIO;
  const cardSize = { width: cardWidth, height: (cardWidth * 4) / 3 };

  function renderSideCard(content: ReactNode, direction: -1 | 1) {
    const transform = [
      { translateX: direction * width * SIDE_OFFSET_X_RATIO },
      { translateY: width * SIDE_OFFSET_Y_RATIO },
      { rotate: `${direction * SIDE_ROTATION_DEGREES}deg` },
    ];
    // Centres an icon in the part that the centre card leaves visible.
    const padding = { [direction === -1 ? 'paddingRight' : 'paddingLeft']: cardWidth - width * SIDE_OFFSET_X_RATIO };
    return <View style={[styles.card, styles.sideCard, cardSize, padding, { transform }]}>{content}</View>;
  }

  return (
    <View aria-hidden style={[styles.stack, { width }]}>
      {renderSideCard(left, -1)}
      {renderSideCard(right, 1)}
      <View style={styles.centerBorder}>
        <View style={[styles.card, styles.centerCard, cardSize]}>{center}</View>
      </View>
      <View style={{ marginTop: -markSize / 2 - BORDER_WIDTH }}>{mark}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { alignSelf: 'center', alignItems: 'center' },
  card: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card, overflow: 'hidden' },
  sideCard: { position: 'absolute', top: BORDER_WIDTH, backgroundColor: colors.surface },
  centerCard: { backgroundColor: colors.surfaceStrong },
  centerBorder: { padding: BORDER_WIDTH, borderRadius: radii.card + BORDER_WIDTH, backgroundColor: colors.background },
}));
