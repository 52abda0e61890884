import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionState } from '@/services/types';

/** Never prompts by itself: native tabs mount every tab at launch, and a PDF needs no camera. */
export function useScannerPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const readPermission = useCallback(() => camera.getPermission().then(setPermission), [camera]);

  useFocusEffect(
    useCallback(() => {
      void readPermission();
      const subscription = AppState.addEventListener('change', () => void readPermission());
      return () => subscription.remove();
    }, [readPermission]),
  );

  return {
    permission,
    requestPermission: () => camera.requestPermission().then(setPermission),
    openSettings: () => camera.openSettings().then(readPermission),
  };
}
