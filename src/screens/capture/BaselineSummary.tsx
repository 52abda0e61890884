import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { formatReading } from '@/inspection/readings';
import type { BaselineItem, FileContext } from '@/inspection/types';
import { joinDetails } from '@/lang/format';

/** What the earlier file recorded for this item. */
export function BaselineSummary({ context, item }: { context: FileContext; item: BaselineItem }) {
  const { t } = useTranslation();
  const facts = [
    formatReading(item.reading),
    item.condition && t(`common.condition.${item.condition}`),
    item.skipReason && t('checklist.skipped', { reason: item.skipReason }),
    item.note,
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={t(`capture.detailsSheet.earlier.${context}`)}
      message={joinDetails(facts)}
    />
  );
}
