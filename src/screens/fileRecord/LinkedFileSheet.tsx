import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SealMark } from '@/components/SealMark';
import { NEXT_CONTEXTS } from '@/inspection/followUp';
import type { InspectionFile } from '@/inspection/types';
import type { SheetProps } from '@/services/types';

export type LinkedFileKind = 'followUp' | 'laterFinding';

interface LinkedFileSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  file: InspectionFile;
  kind: LinkedFileKind;
  onConfirm(): void;
}

export function LinkedFileSheet({ file, kind, onConfirm, ...sheetProps }: LinkedFileSheetProps) {
  const { t } = useTranslation();
  const isFollowUp = kind === 'followUp';
  return (
    <BottomSheet
      title={isFollowUp ? t(`record.followUp.start.${NEXT_CONTEXTS[file.context]}`) : t('record.laterFinding.start')}
      subtitle={file.title}
      footer={<Button label={t('record.linkedFile.create')} onPress={onConfirm} />}
      {...sheetProps}
    >
      {isFollowUp ? (
        <>
          <IconText icon="duplicate-outline" text={t(`record.followUp.copies.${file.type}`)} />
          <IconText icon="git-compare-outline" text={t('record.followUp.guides')} />
        </>
      ) : (
        <>
          <IconText icon="link-outline" text={t('record.laterFinding.purpose')} />
          <IconText icon="lock-closed-outline" text={t('record.laterFinding.keepsSeal')} />
        </>
      )}
      <ListGroup>
        <ListRow
          leading={<SealMark size={28} color="textPrimary" />}
          title={t('record.linkedFile.ownCredit')}
          titleVariant="calloutStrong"
          subtitle={t('record.linkedFile.freeUntilSealed')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
