import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicSeal } from '@/api/generated/types.gen';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatServerTime } from '@/lang/format';

const SEGMENTS = ['summary', 'details'] as const;

type Segment = (typeof SEGMENTS)[number];

export function SealFacts({ seal, checkedAtMs }: { seal: PublicSeal; checkedAtMs: number }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('summary');

  return (
    <>
      <SegmentedControl<Segment>
        label={t('verify.segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`verify.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'summary' ? (
        <ListGroup>
          <KeyValueRow label={t('seal.timestamp')} value={formatServerTime(seal.serverTimestamp)} />
          <KeyValueRow label={t('verify.seal.contents')} value={t('common.photos', { count: seal.photoCount })} />
          <KeyValueRow label={t('verify.seal.fileHash')} value={seal.manifestHash} format="hash" isCopyable />
        </ListGroup>
      ) : (
        <ListGroup>
          <KeyValueRow label={t('verify.seal.id')} value={seal.sealId} isCopyable />
          <KeyValueRow label={t('verify.seal.algorithm')} value={t('verify.seal.algorithmName')} />
          <KeyValueRow label={t('verify.seal.keyId')} value={seal.keyId} format="hash" isCopyable />
          <KeyValueRow label={t('verify.seal.signature')} value={seal.signature} format="hash" isCopyable />
          <KeyValueRow
            label={t('verify.seal.checkedAt')}
            value={formatServerTime(new Date(checkedAtMs).toISOString())}
          />
        </ListGroup>
      )}
    </>
  );
}
