import { ApiError } from './client';
import type { Client } from './generated/client';
import { getHealth } from './generated/sdk.gen';

/** Any response counts, an error status included. */
export function isServerReachable(client: Client): Promise<boolean> {
  return getHealth({ client }).then(
    () => true,
    (error: unknown) => error instanceof ApiError,
  );
}
