import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { useServices } from '@/contexts/ServicesContext';

import { Footnote } from './Footnote';

/** Offers the verify page's address to copy. Opening it would lead back here, because it is the app's own link. */
export function ArchiveHelp() {
  const { apiUrl } = useServices();
  const { t } = useTranslation();
  return (
    <>
      <ListGroup title={t('verify.archive.title')}>
        <KeyValueRow label={t('verify.archive.address')} value={`${apiUrl}/verify`} format="monospace" isCopyable />
      </ListGroup>
      <Footnote text={t('verify.archive.hint')} />
    </>
  );
}
