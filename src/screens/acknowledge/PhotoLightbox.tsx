import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PhotoPager } from '@/components/PhotoPager';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DarkThemeProvider } from '@/contexts/ThemeContext';
import type { InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

interface PhotoLightboxProps {
  file: InspectionFile;
  initialPhotoId: string;
  onClose(): void;
}

/** Enlarges photos without the photo viewer's route, whose controls delete, retake and share. */
export function PhotoLightbox({ file, initialPhotoId, onClose }: PhotoLightboxProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(0);
  const [index, setIndex] = useState(() => file.photos.findIndex((photo) => photo.id === initialPhotoId));
  const item = file.items.find(({ id }) => id === file.photos[index]?.itemId);
  const photoCount = file.photos.length;
  const height = Math.min(stageHeight, (width * 4) / 3);

  const header = (
    <ScreenHeader
      navigation="close"
      onNavigate={onClose}
      title={item?.label}
      subtitle={item && t('fileDetail.photo.position', { zone: item.zone, position: index + 1, photoCount })}
    />
  );
  const footer = (
    <View style={styles.caption}>
      <IconButton
        icon="chevron-back"
        label={t('fileDetail.photo.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <AppText variant="footnote" color="textSecondary" align="center" style={styles.fill}>
        {item?.condition && t(`fileDetail.photo.condition.${item.condition}`)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('fileDetail.photo.next')}
        isDisabled={index === photoCount - 1}
        onPress={() => setIndex(index + 1)}
      />
    </View>
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={item?.label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <DarkThemeProvider>
          <Screen layout="fill" header={header} footer={footer} hasFooterSeparator={false}>
            <View style={styles.stage} onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}>
              <PhotoPager photos={file.photos} index={index} width={width} height={height} onIndexChange={setIndex} />
            </View>
          </Screen>
        </DarkThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
