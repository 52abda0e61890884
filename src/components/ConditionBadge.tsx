import { useTranslation } from 'react-i18next';

import type { Condition } from '@/inspection/types';
import type { StatusTone } from '@/theme';

import { Badge } from './Badge';
import type { IconName } from './Icon';

export const CONDITION_BADGES = {
  good: { tone: 'success', icon: 'checkmark-circle' },
  worn: { tone: 'warning', icon: 'remove-circle' },
  damaged: { tone: 'error', icon: 'warning' },
} as const satisfies Record<Condition, { tone: StatusTone; icon: IconName }>;

export function ConditionBadge({ condition }: { condition: Condition }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.condition.${condition}`)} {...CONDITION_BADGES[condition]} />;
}
