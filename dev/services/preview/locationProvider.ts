import type { Location } from '@/inspection/types';
import type { LocationProvider } from '@/services/types';

function requestPosition(options?: PositionOptions): Promise<Location | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      () => resolve(null),
      options,
    );
  });
}

async function getPermissionState(): Promise<PermissionState> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

export const previewLocationProvider: LocationProvider = {
  async requestPermission() {
    // A browser prompts only when a position is requested. The timeout starts after the answer.
    if ((await getPermissionState()) === 'prompt') await requestPosition({ timeout: 1 });
    return (await getPermissionState()) === 'granted';
  },
  getFix: async () => ((await getPermissionState()) === 'granted' ? requestPosition() : null),
};
