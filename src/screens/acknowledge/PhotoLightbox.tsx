import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PhotoPager } from '@/components/PhotoPager';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DarkThemeProvider } from '@/contexts/ThemeContext';
import { createStyles } from '@/hooks/createStyles';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import type { InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

interface PhotoLightboxProps {
  file: InspectionFile;
  initialPhotoId: string;
  onClose(): void;
}

function LightboxContent({ file, initialPhotoId, onClose }: PhotoLightboxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const { width } = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(0);
  const [index, setIndex] = useState(() => file.photos.findIndex((photo) => photo.id === initialPhotoId));
  const item = file.items.find(({ id }) => id === file.photos[index]?.itemId);
  const photoCount = file.photos.length;
  const height = Math.min(stageHeight, (width * 4) / 3);

  return (
    <View style={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScreenHeader
        navigation="close"
        onNavigate={onClose}
        title={item?.label}
        subtitle={item && t('fileDetail.photo.position', { zone: item.zone, position: index + 1, photoCount })}
      />
      <View style={styles.stage} onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}>
        <PhotoPager photos={file.photos} index={index} width={width} height={height} onIndexChange={setIndex} />
      </View>
      <View style={styles.caption}>
        <IconButton
          icon="chevron-back"
          label={t('fileDetail.photo.previous')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <AppText variant="footnote" color="textSecondary" align="center" style={styles.condition}>
          {item?.condition && t(`fileDetail.photo.condition.${item.condition}`)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('fileDetail.photo.next')}
          isDisabled={index === photoCount - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </View>
  );
}

/** Enlarges photos without the photo viewer's route, whose controls delete, retake and share. */
export function PhotoLightbox(props: PhotoLightboxProps) {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.file.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <DarkThemeProvider>
          <LightboxContent {...props} />
        </DarkThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1, gap: spacing.sm, backgroundColor: colors.background },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  condition: { flex: 1 },
}));
