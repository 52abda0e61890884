import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

import { useDiscardQuestion } from './useDiscardQuestion';

interface FormSheetOptions {
  hasUnsavedText: boolean;
  /** Must unmount the sheet, so that its form starts afresh each time. */
  onClosed(): void;
}

/** Drives a `BottomSheet` that opens when it mounts, and asks before it discards typed text. */
export function useFormSheet({ hasUnsavedText, onClosed }: FormSheetOptions) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const discardQuestion = useDiscardQuestion({ message: t('capture.discard.message') });
  const [isOpen, setIsOpen] = useState(true);
  const nextActionRef = useRef<() => unknown>(undefined);

  /** Runs `nextAction` after the animation, because iOS cannot present over a dismissing sheet. */
  function closeSheet(nextAction?: () => unknown) {
    nextActionRef.current = nextAction;
    setIsOpen(false);
  }

  async function requestClose() {
    if (!hasUnsavedText || (await presentation.confirm(discardQuestion))) closeSheet();
  }

  function handleClosed() {
    onClosed();
    nextActionRef.current?.();
  }

  return {
    closeSheet,
    sheetProps: { isOpen, isDismissible: !hasUnsavedText, onClose: requestClose, onClosed: handleClosed },
  };
}
