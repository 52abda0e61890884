export default async function stopSharedServer(): Promise<void> {
  if (!globalThis.sharedStandInServer) return;
  await globalThis.sharedStandInServer.stop();
  delete process.env.API_URL;
}
