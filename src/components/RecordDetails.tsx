import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionFile } from '@/inspection/types';

import { KeyValueRow } from './KeyValueRow';
import { ListGroup } from './ListGroup';

/** Lists the address or plate, the parties and the note, as far as they were entered, and then `children`. */
export function RecordDetails({ file, children }: PropsWithChildren<{ file: InspectionFile }>) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <KeyValueRow
        label={t(`record.details.assetDescription.${file.type}`)}
        value={file.assetDescription ?? t('record.details.notEntered')}
      />
      {file.parties.map((party, index) => (
        <KeyValueRow key={index} label={t(`record.roles.${party.role}`)} value={party.name} />
      ))}
      {!!file.note && <KeyValueRow label={t('record.details.note')} value={file.note} />}
      {children}
    </ListGroup>
  );
}
