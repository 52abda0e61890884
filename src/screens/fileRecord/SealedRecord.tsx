import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { useFiles } from '@/hooks/useFiles';
import { isLaterFinding, NEXT_CONTEXTS } from '@/inspection/followUp';
import type { InspectionFile } from '@/inspection/types';
import { formatDate } from '@/lang/format';
import { spacing } from '@/theme';

import { BaselineRow } from './BaselineRow';
import { useLinkedFileCreation } from './useLinkedFileCreation';

/** The likely next step gets a row. The rest are pills, so that the photos stay in view. */
export function SealedRecord({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const { data: files = [] } = useFiles();
  const { offerLinkedFile, sheets } = useLinkedFileCreation(file);
  const nextContext = NEXT_CONTEXTS[file.context];
  const linkedFiles = files.filter((entry) => entry.baselineFileId === file.id);
  const hasChecklist = !isLaterFinding(file);
  const canStartFollowUp = hasChecklist && !linkedFiles.some((entry) => entry.context === nextContext);
  const followUpLabel = t(`record.followUp.start.${nextContext}`);
  const acknowledgementCount = file.acknowledgements.length;

  return (
    <View style={styles.section}>
      <ListGroup>
        {file.baseline && <BaselineRow file={file} baseline={file.baseline} />}
        {canStartFollowUp && !file.baseline && (
          <ListRow icon="duplicate-outline" title={followUpLabel} onPress={() => offerLinkedFile('followUp')} />
        )}
        {linkedFiles.map((entry) => (
          <ListRow
            key={entry.id}
            icon="link-outline"
            title={
              entry.context === nextContext
                ? t(`record.section.openFollowUp.${nextContext}`)
                : t('record.section.openLaterFinding', { date: formatDate(entry.createdAt) })
            }
            onPress={() => router.navigate(`/files/${entry.id}`)}
          />
        ))}
      </ListGroup>
      <View style={styles.pills}>
        <PillButton
          style={styles.pill}
          label={t('common.details')}
          onPress={() => router.navigate(`/files/${file.id}/details`)}
        />
        {acknowledgementCount > 0 && (
          <PillButton
            style={styles.pill}
            label={t('record.section.acknowledgements', { count: acknowledgementCount })}
            onPress={() => router.navigate(`/files/${file.id}/acknowledge`)}
          />
        )}
        {hasChecklist && (
          <PillButton
            style={styles.pill}
            label={t('record.laterFinding.start')}
            onPress={() => offerLinkedFile('laterFinding')}
          />
        )}
        {canStartFollowUp && file.baseline && (
          <PillButton style={styles.pill} label={followUpLabel} onPress={() => offerLinkedFile('followUp')} />
        )}
      </View>
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { flexGrow: 1 },
});
