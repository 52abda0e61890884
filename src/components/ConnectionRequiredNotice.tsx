import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** For sealing and buying, the two things that cannot wait in a queue. */
export function ConnectionRequiredNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={t('seal.offline.message')}
    />
  );
}
