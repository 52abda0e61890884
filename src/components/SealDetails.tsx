import { useTranslation } from 'react-i18next';

import type { Seal } from '@/inspection/types';
import { formatServerTime } from '@/lang/format';

import { KeyValueRow } from './KeyValueRow';
import { ListGroup } from './ListGroup';
import { Notice } from './Notice';

interface SealDetailsProps {
  seal: Seal;
  isMismatched: boolean;
  timestampLabel: string;
}

export function SealDetails({ seal, isMismatched, timestampLabel }: SealDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      {isMismatched && (
        <Notice
          tone="error"
          title={t('fileDetail.sealMismatch.title')}
          message={t('fileDetail.sealMismatch.message')}
        />
      )}
      <ListGroup>
        <KeyValueRow label={timestampLabel} value={formatServerTime(seal.serverTimestamp)} />
        <KeyValueRow label={t('seal.fileHash')} value={seal.manifestHash} format="hash" isCopyable />
      </ListGroup>
    </>
  );
}
