import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '@/services/types';

/** Returns the question that a form asks before it discards typed text. `message` says what would be lost. */
export function useDiscardQuestion({ title, message }: { title?: string; message: string }): ConfirmationOptions {
  const { t } = useTranslation();
  return {
    title: title ?? t('common.discard.title'),
    message,
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}
