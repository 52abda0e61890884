import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useOutdatedAcknowledgements } from '@/hooks/useOutdatedAcknowledgements';
import type { InspectionFile } from '@/inspection/types';

import { BaselineRow } from './BaselineRow';

export function DraftRecord({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const outdatedCount = useOutdatedAcknowledgements(file).length;
  const hasDetails = file.assetDescription !== null || file.parties.length > 0;

  function getAcknowledgementStatus() {
    const count = file.acknowledgements.length;
    if (outdatedCount > 0) return t('record.section.outdated', { count: outdatedCount });
    return count > 0 ? t('record.section.recorded', { count }) : t('common.optional');
  }

  return (
    <ListGroup>
      {file.baseline && <BaselineRow file={file} baseline={file.baseline} />}
      <ListRow
        icon="people-outline"
        title={t(`record.section.detailsPrompt.${file.type}`)}
        value={t(hasDetails ? 'record.section.added' : 'record.section.add')}
        onPress={() => router.navigate(`/files/${file.id}/details`)}
      />
      <ListRow
        icon={outdatedCount > 0 ? 'warning' : 'create-outline'}
        color={outdatedCount > 0 ? 'warning' : undefined}
        title={t('acknowledgement.title')}
        value={getAcknowledgementStatus()}
        onPress={() => router.navigate(`/files/${file.id}/acknowledge`)}
      />
    </ListGroup>
  );
}
