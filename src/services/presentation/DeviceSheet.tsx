import { BottomSheet, type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { useEffect, useRef } from 'react';

import type { SheetProps } from '../types';

/** A SwiftUI sheet or a Material bottom sheet. Each sizes itself to the content and rises above the keyboard. */
export function DeviceSheet({
  isOpen,
  isDismissible = true,
  onClose,
  onClosed,
  backgroundColor,
  children,
}: SheetProps) {
  const sheetRef = useRef<BottomSheetMethods>(null);

  // On Android, closing through the `index` prop skips the animation.
  useEffect(() => {
    if (isOpen) sheetRef.current?.present();
    else sheetRef.current?.close();
  }, [isOpen]);

  // The library reports every dismissal once it has ended. `isOpen` is still true if the user made it.
  function handleDismiss() {
    if (isOpen) onClose();
    onClosed?.();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      index={-1}
      enablePanDownToClose={isDismissible}
      backgroundStyle={{ backgroundColor }}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheet>
  );
}
