import { router } from 'expo-router';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useFileDeletion } from '@/hooks/useFileDeletion';
import type { FileListEntry, InspectionFile } from '@/inspection/types';
import { maxFontScale, radii, spacing } from '@/theme';

import { FileCard } from './FileCard';

interface SwipeableFileCardProps {
  file: FileListEntry;
  isLarge: boolean;
  /** Whether the Delete button is revealed. The list keeps this state, so that only one row is open. */
  isSwiped: boolean;
  onSwipedChange(fileId: string, isSwiped: boolean): void;
  onExport(file: InspectionFile): void;
}

export const SwipeableFileCard = memo(function SwipeableFileCard({
  file,
  isLarge,
  isSwiped,
  onSwipedChange,
  onExport,
}: SwipeableFileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmAndDeleteFile = useFileDeletion({ onExport });
  const swipeableRef = useRef<SwipeableMethods>(null);

  // This also closes a cell that the list recycles for another file.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) return () => swipeable?.close();
  }, [isSwiped]);

  function openFile() {
    if (!isSwiped) router.navigate(`/files/${file.id}`);
  }

  function deleteFile() {
    onSwipedChange(file.id, false);
    return confirmAndDeleteFile(file.id);
  }

  function renderDeleteButton() {
    return (
      <View style={styles.actions}>
        {isSwiped && (
          <Touchable aria-label={t('common.delete')} onPress={deleteFile} style={styles.deleteButton}>
            <Icon name="trash-outline" color="background" />
            <AppText
              variant="footnoteStrong"
              color="background"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.title}
            >
              {t('common.delete')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onSwipedChange(file.id, true)}
      onSwipeableWillOpen={() => onSwipedChange(file.id, true)}
      onSwipeableClose={() => onSwipedChange(file.id, false)}
      containerStyle={styles.container}
    >
      <View style={styles.gutter}>
        <FileCard file={file} isLarge={isLarge} onPress={openFile} onDelete={deleteFile} />
      </View>
    </Swipeable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  container: { marginBottom: spacing.md },
  gutter: { paddingHorizontal: spacing.gutter, backgroundColor: colors.background },
  actions: { width: 108, paddingRight: spacing.gutter },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
