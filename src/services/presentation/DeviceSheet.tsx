import { BottomSheet, type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { useEffect, useRef, useState } from 'react';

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
  const [refusedDismissalCount, setRefusedDismissalCount] = useState(0);

  // On Android, closing through the `index` prop skips the animation.
  useEffect(() => {
    if (isOpen) sheetRef.current?.present();
    else sheetRef.current?.close();
  }, [isOpen, refusedDismissalCount]);

  // The library reports every dismissal once it has ended. `isOpen` is still true if the user made it.
  function handleDismiss() {
    // Android's back button can still close a sheet that was dismissible when it opened. `onClosed` would drop its text.
    if (isOpen && !isDismissible) return setRefusedDismissalCount((count) => count + 1);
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
