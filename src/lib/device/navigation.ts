import { router } from 'expo-router';

/** A screen that a link opened has no history, so it goes to `parentPath` instead. */
export function navigateBack(parentPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentPath);
}
