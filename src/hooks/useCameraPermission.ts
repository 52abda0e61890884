import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionState } from '@/services/types';

import { useIsInFront } from './useIsInFront';

/**
 * Reads the permission whenever the screen comes to the front, and prompts once unless `shouldPrompt` is false.
 * `permission` is null until the first read.
 */
export function useCameraPermission({ shouldPrompt = true } = {}) {
  const { camera, crashReporter } = useServices();
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  // Android's prompt sends the app to the background, so asking on every return would loop.
  const requestRef = useRef<Promise<PermissionState>>(undefined);

  useEffect(() => {
    async function readPermission(): Promise<PermissionState> {
      const currentPermission = await camera.getPermission();
      if (currentPermission !== 'undetermined' || !shouldPrompt) return currentPermission;
      requestRef.current ??= camera.requestPermission();
      await requestRef.current;
      return (await camera.getPermission()) === 'granted' ? 'granted' : 'denied';
    }
    if (!isInFront) return;
    readPermission().then(setPermission, (error: unknown) => {
      crashReporter.reportError(error);
      setPermission('denied');
    });
  }, [camera, crashReporter, isInFront, shouldPrompt]);

  async function openSettings() {
    await camera.openSettings();
    if ((await camera.getPermission()) === 'granted') setPermission('granted');
  }

  async function requestPermission() {
    setPermission(await camera.requestPermission());
  }

  return { permission, requestPermission, openSettings };
}
