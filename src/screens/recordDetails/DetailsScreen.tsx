import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/KeyValueRow';
import { Notice } from '@/components/Notice';
import { RecordDetails } from '@/components/RecordDetails';
import { Screen } from '@/components/Screen';
import { isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import type { HeaderProps } from '@/services/types';

import { DetailsForm } from './DetailsForm';

export function DetailsScreen({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const header: HeaderProps = { navigation: 'back', title: t('common.details'), subtitle: file.title };
  if (isEditable(file)) return <DetailsForm file={file} header={header} />;

  return (
    <Screen header={header}>
      <Notice
        tone={file.seal ? 'success' : 'info'}
        icon="lock-closed"
        title={t(file.seal ? 'record.details.locked.sealed' : 'capture.locked.sealing')}
        message={t('record.details.lockedMessage')}
      />
      <RecordDetails file={file}>
        <KeyValueRow label={t('record.details.language')} value={t(`common.languages.${file.language}`)} />
      </RecordDetails>
    </Screen>
  );
}
