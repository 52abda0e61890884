import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { HashRing } from '@/components/HashRing';
import { Screen } from '@/components/Screen';
import { SealDetails } from '@/components/SealDetails';
import { createStyles } from '@/hooks/createStyles';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { selectCoverPhotos } from '@/inspection/coverPhotos';
import type { InspectionFile, Seal } from '@/inspection/types';
import type { HeaderProps, MenuProps } from '@/services/types';
import { radii, sizes, spacing } from '@/theme';

import { SealedRecord } from '../fileRecord/SealedRecord';
import { FileHeading } from './FileHeading';
import { ChangeRefusalNotice } from './FileNotices';
import { Mosaic } from './Mosaic';
import { PasskeyOffer } from './PasskeyOffer';
import { PhotoGrid } from './PhotoGrid';

const MOSAIC_HEIGHT_RATIO = 0.33;
const MIN_MOSAIC_HEIGHT = 220;
const RING_SIZE = 104;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface SealedDetailProps {
  file: InspectionFile;
  seal: Seal;
  menu: MenuProps;
}

export function SealedDetail({ file, seal, menu }: SealedDetailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const mosaicHeight = Math.max(MIN_MOSAIC_HEIGHT, Math.round(useWindowDimensions().height * MOSAIC_HEIGHT_RATIO));
  const [isMosaicVisible, setIsMosaicVisible] = useState(true);
  const mosaicScrollRange = mosaicHeight - radii.sheet - insets.top - HEADER_HEIGHT;
  const header: HeaderProps = {
    navigation: 'back',
    title: isMosaicVisible ? undefined : file.title,
    floatsOver: isMosaicVisible ? 'photo' : 'content',
    menu,
  };

  const summary = (
    <View>
      <Mosaic photos={selectCoverPhotos(file.photos, file.items)} height={mosaicHeight} />
      <View style={styles.summary}>
        <View style={styles.ring}>
          <HashRing hash={seal.manifestHash} size={RING_SIZE} />
        </View>
        <FileHeading file={file} />
        <ChangeRefusalNotice file={file} />
        <SealDetails seal={seal} isMismatched={file.isSealMismatched} timestampLabel={t('fileDetail.sealedSince')} />
        <PasskeyOffer fileId={file.id} />
        <SealedRecord file={file} />
      </View>
    </View>
  );

  return (
    <Screen
      layout="fill"
      statusBarStyle={isMosaicVisible ? 'light' : undefined}
      header={header}
      footer={
        <Button
          icon="document-text-outline"
          label={t('fileDetail.viewReport')}
          onPress={() => router.navigate(`/files/${file.id}/report`)}
        />
      }
    >
      <PhotoGrid
        file={file}
        header={summary}
        onScroll={(event) => setIsMosaicVisible(event.nativeEvent.contentOffset.y < mosaicScrollRange)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: spacing.md,
    marginTop: -spacing.xxl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl,
    backgroundColor: colors.background,
  },
  ring: { position: 'absolute', top: spacing.xxl - RING_SIZE, right: spacing.gutter },
}));
