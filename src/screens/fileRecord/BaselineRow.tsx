import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { isLaterFinding } from '@/inspection/followUp';
import type { Baseline, InspectionFile } from '@/inspection/types';

/** A later finding has nothing to pair, so it leads to the earlier file itself. */
export function BaselineRow({ file, baseline }: { file: InspectionFile; baseline: Baseline }) {
  const { t } = useTranslation();
  if (isLaterFinding(file)) {
    return (
      <ListRow
        icon="link-outline"
        title={t('record.section.openBaseline')}
        onPress={() => router.navigate(`/files/${baseline.fileId}`)}
      />
    );
  }
  return (
    <ListRow
      icon="git-compare-outline"
      title={t(`record.section.compare.${baseline.context}`)}
      onPress={() => router.navigate(`/files/${file.id}/compare`)}
    />
  );
}
