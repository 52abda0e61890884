import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionState } from '@/services/types';

import { useIsInFront } from './useIsInFront';

/** Prompts once, and reads the permission again whenever the screen returns to the front. */
export function useCameraPermission(): { permission: PermissionState; openSettings(): Promise<void> } {
  const { camera, crashReporter } = useServices();
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  // Android's prompt sends the app to the background, so asking on every return would loop.
  const requestRef = useRef<Promise<PermissionState>>(undefined);

  useEffect(() => {
    async function readPermission(): Promise<PermissionState> {
      const currentPermission = await camera.getPermission();
      if (currentPermission !== 'undetermined') return currentPermission;
      requestRef.current ??= camera.requestPermission();
      await requestRef.current;
      return (await camera.getPermission()) === 'granted' ? 'granted' : 'denied';
    }
    if (!isInFront) return;
    readPermission().then(setPermission, (error: unknown) => {
      crashReporter.reportError(error);
      setPermission('denied');
    });
  }, [camera, crashReporter, isInFront]);

  async function openSettings() {
    await camera.openSettings();
    if ((await camera.getPermission()) === 'granted') setPermission('granted');
  }

  return { permission, openSettings };
}
