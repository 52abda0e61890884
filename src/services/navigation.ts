import { router } from 'expo-router';

/** A screen that was opened by a link has no history, so it leaves to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function returnToFile(fileId: string): void {
  router.dismissTo(`/files/${fileId}`);
}
