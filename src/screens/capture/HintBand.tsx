import { useTranslation } from 'react-i18next';

import { TextBand } from '@/components/CameraControls';
import { findBaselineItem } from '@/inspection/checklist';
import { getItemHint } from '@/inspection/templates';
import type { InspectionFile, Item } from '@/inspection/types';

/** Says what to get in frame, or why the item was skipped. */
export function HintBand({ file, item }: { file: InspectionFile; item: Item }) {
  const { t } = useTranslation();
  if (item.skipReason !== null) return <TextBand text={t('checklist.skipped', { reason: item.skipReason })} />;
  if (file.baseline && findBaselineItem(file, item)?.photos.length) {
    return <TextBand text={t(`capture.baseline.hints.${file.baseline.context}`)} />;
  }
  return <TextBand text={getItemHint(item)} />;
}
