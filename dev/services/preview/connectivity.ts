import type { Connectivity } from '@/services/types';

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
