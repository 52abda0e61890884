import { type StandInServer, startStandInServer } from './standInServer';

declare global {
  var sharedStandInServer: StandInServer | undefined;
}

/**
 * Starts the server that all test files share, unless `API_URL` already names one. Faults apply to a whole server, so
 * a test file that injects them starts its own.
 */
export default async function startSharedServer(): Promise<void> {
  if (process.env.API_URL) return;
  globalThis.sharedStandInServer = await startStandInServer();
  process.env.API_URL = globalThis.sharedStandInServer.url;
}
