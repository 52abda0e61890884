import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SealMark } from '@/components/SealMark';
import { useCredits } from '@/hooks/useAccount';
import { useFiles, useHasPulledFiles } from '@/hooks/useFiles';
import { getAvailableCredits } from '@/inspection/status';

function LossRow({ icon, title }: { icon: IconName; title: string }) {
  return <ListRow leading={<Icon name={icon} size={20} color="error" />} title={title} titleVariant="callout" />;
}

/** What the deletion destroys, and the way to save sealed files before it. */
export function LossList() {
  const { t } = useTranslation();
  const files = useFiles().data ?? [];
  const hasPulledFiles = useHasPulledFiles();
  const creditCount = getAvailableCredits(useCredits()).length;
  const sealedFileCount = files.filter((file) => file.status === 'sealed').length;

  return (
    <>
      <ListGroup title={t('settings.deleteAccount.losses')}>
        <LossRow icon="person-outline" title={t('settings.deleteAccount.account')} />
        {!hasPulledFiles && <LossRow icon="albums-outline" title={t('settings.deleteAccount.unloadedFiles')} />}
        {hasPulledFiles && files.length > 0 && (
          <LossRow icon="albums-outline" title={t('settings.deleteAccount.files', { count: files.length })} />
        )}
        {creditCount > 0 && (
          <ListRow
            leading={<SealMark size={20} color="error" ridgeColor="surface" />}
            title={t('settings.deleteAccount.credits', { count: creditCount })}
            titleVariant="callout"
          />
        )}
      </ListGroup>
      {sealedFileCount > 0 && (
        <ListGroup>
          <ListRow
            icon="download-outline"
            title={t('settings.deleteAccount.export', { count: sealedFileCount })}
            onPress={() => router.navigate('/sealed-files')}
          />
        </ListGroup>
      )}
    </>
  );
}
