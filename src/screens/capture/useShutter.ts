import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useContentChangeConfirmation } from '@/hooks/useFileEdit';
import { getErrorText } from '@/inspection/AppError';
import type { Acknowledgement, InspectionFile, Item } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';
import type { CameraHandle } from '@/services/types';

import { useStorageCheck } from './useStorageCheck';

const FAILURE_TOAST_DURATION_MS = 10_000;

export type Shutter = ReturnType<typeof useShutter>;

export function useShutter(file: InspectionFile, cameraRef: RefObject<CameraHandle | null>) {
  const { t } = useTranslation();
  const { capture } = useWorkspace();
  const { isStorageLow, checkStorage } = useStorageCheck();
  const confirmContentChange = useContentChangeConfirmation(file);
  const [exposureCount, setExposureCount] = useState(0);
  const [isExposing, setIsExposing] = useState(false);
  const exposureRef = useRef<Promise<unknown>>(undefined);
  const lastShotRef = useRef<{ itemId: string; result: Promise<boolean> }>(undefined);
  // The acknowledgements stay in `file` until the first photo is recorded, and a second shot can come sooner.
  const waivedAcknowledgementsRef = useRef<Acknowledgement[]>(undefined);

  function takePhoto(): Promise<string> {
    if (!cameraRef.current) throw new Error('The camera preview is not mounted.');
    const exposure = cameraRef.current.takePhoto();
    // `capturePhoto` reports the failure.
    exposureRef.current = exposure.catch(() => undefined).then(() => setIsExposing(false));
    setIsExposing(true);
    playHaptic('shutter');
    setExposureCount((count) => count + 1);
    return exposure;
  }

  async function savePhoto(item: Item, replacedPhotoId?: string): Promise<boolean> {
    try {
      await capture.capturePhoto({ file, itemId: item.id, replacedPhotoId, takePhoto });
      AccessibilityInfo.announceForAccessibility(t('capture.photoSaved'));
      return true;
    } catch (error) {
      playHaptic('error');
      toast.error(t('capture.photoFailed', { label: item.label }), {
        description: getErrorText(error),
        duration: FAILURE_TOAST_DURATION_MS,
      });
      return false;
    } finally {
      checkStorage();
    }
  }

  return {
    isStorageLow,
    exposureCount,
    /** True until the camera has written the photo. The preview must stay mounted, even in the background. */
    isExposing,

    /** Resolves when the camera is free again. The photo is saved afterwards. */
    async fireShutter(item: Item, replacedPhotoId?: string): Promise<void> {
      if (file.acknowledgements.length > 0 && waivedAcknowledgementsRef.current !== file.acknowledgements) {
        if (!(await confirmContentChange())) return;
        waivedAcknowledgementsRef.current = file.acknowledgements;
      }
      lastShotRef.current = { itemId: item.id, result: savePhoto(item, replacedPhotoId) };
      await exposureRef.current;
    },

    /** Releasing the camera during an exposure loses the photo, so every way out of the screen awaits this. */
    async waitForExposure(): Promise<void> {
      await exposureRef.current;
    },

    /** Resolves to whether the last shot was of `itemId` and has been saved. `file` may not show it yet. */
    async waitForSavedPhoto(itemId: string): Promise<boolean> {
      return lastShotRef.current?.itemId === itemId && lastShotRef.current.result;
    },
  };
}
