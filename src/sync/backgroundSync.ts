import type { Services } from '@/services/types';

import { getSession } from './session';

export function registerBackgroundSync(services: Services): void {
  services.backgroundTask.register(async () => {
    const session = getSession(services);
    await session.restore();
    const { workspace } = session.state.getState();
    await workspace?.capture.waitUntilIdle();
    await workspace?.engine.syncNow();
    await workspace?.engine.waitUntilIdle();
  });
}
