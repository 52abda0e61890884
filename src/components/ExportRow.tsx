import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ExportAction, ExportDownload, ExportFormat } from '@/hooks/useFileExport';
import { formatByteCount } from '@/lang/format';
import { radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { ProgressRing } from './ProgressRing';
import { Spinner } from './Spinner';

const FORMAT_ICONS = { pdf: 'document-text-outline', zip: 'archive-outline' } as const;
const RING_SIZE = 24;

interface ExportRowProps {
  format: ExportFormat;
  description: string;
  /** The download in progress, of either format. */
  download: ExportDownload | null;
  onExport(format: ExportFormat, action: ExportAction): Promise<void>;
  onCancel(): void;
}

export function ExportRow({ format, description, download, onExport, onCancel }: ExportRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`report.export.${format}.title`);

  useAnnouncement(download?.format === format ? `${title}. ${t('report.export.preparing')}` : undefined);

  if (download?.format === format) {
    const { receivedByteCount, totalByteCount } = download;
    const progressText = totalByteCount
      ? t('report.export.progress', {
          received: formatByteCount(receivedByteCount),
          total: formatByteCount(totalByteCount),
        })
      : t('report.export.preparing');
    const indicator = totalByteCount ? (
      <ProgressRing progress={receivedByteCount / totalByteCount} size={RING_SIZE} label={title} />
    ) : (
      <Spinner size={RING_SIZE} />
    );
    return (
      <View style={styles.row}>
        <ListRow
          title={title}
          subtitle={progressText}
          leading={<View style={styles.iconBox}>{indicator}</View>}
          style={styles.summary}
        />
        {/* Without its own key it would be the Save button, which ignores presses until its export has settled. */}
        <IconButton key="cancel" variant="inset" icon="stop" label={t('report.export.cancel')} onPress={onCancel} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={description}
        leading={
          <View style={styles.iconBox}>
            <Icon name={FORMAT_ICONS[format]} />
          </View>
        }
        hasChevron={false}
        isDisabled={!!download}
        onPress={() => onExport(format, 'share')}
        style={styles.summary}
      />
      <IconButton
        variant="inset"
        icon="download-outline"
        label={t(`report.export.${format}.save`)}
        isDisabled={!!download}
        onPress={() => onExport(format, 'save')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, minHeight: 80, paddingRight: spacing.sm },
  iconBox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.background,
  },
}));
