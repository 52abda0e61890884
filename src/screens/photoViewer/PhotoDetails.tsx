import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import type { Location, Photo } from '@/inspection/types';
import { formatDeviceTime, formatServerTime } from '@/lang/format';

/** About one metre. The decimal point stays in every language, as map apps expect it. */
const COORDINATE_DIGIT_COUNT = 5;

export function PhotoDetails({ photo, note }: { photo: Photo; note: string | null | undefined }) {
  const { t } = useTranslation();
  const { sha256, capturedAt, serverReceivedAt, location } = photo;

  function formatLocation({ lat, lng, accuracyM }: Location): string {
    const coordinates = {
      latitude: lat.toFixed(COORDINATE_DIGIT_COUNT),
      longitude: lng.toFixed(COORDINATE_DIGIT_COUNT),
    };
    return accuracyM === null
      ? t('fileDetail.photo.coordinates', coordinates)
      : t('fileDetail.photo.coordinatesWithAccuracy', { ...coordinates, accuracy: Math.ceil(accuracyM) });
  }

  return (
    <ListGroup>
      <KeyValueRow label={t('fileDetail.photo.hash')} value={sha256} format="hash" isCopyable />
      <KeyValueRow label={t('fileDetail.photo.capturedAt')} value={formatDeviceTime(capturedAt)} />
      <KeyValueRow
        label={t('fileDetail.photo.receivedAt')}
        value={serverReceivedAt ? formatServerTime(serverReceivedAt) : t('fileDetail.photo.notReceived')}
      />
      {location && <KeyValueRow label={t('fileDetail.photo.location')} value={formatLocation(location)} />}
      {!!note && <KeyValueRow label={t('fileDetail.photo.note')} value={note} />}
    </ListGroup>
  );
}
