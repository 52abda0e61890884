import { useTranslation } from 'react-i18next';

import { PillButton } from './PillButton';
import { SealMark } from './SealMark';
import type { PressHandler } from './Touchable';

export function CreditBalance({ creditCount, onPress }: { creditCount: number; onPress?: PressHandler }) {
  const { t } = useTranslation();
  return (
    <PillButton
      isCompact
      label={t('common.credits', { count: creditCount })}
      leading={<SealMark size={20} color="textPrimary" />}
      onPress={onPress}
    />
  );
}
