import { router } from 'expo-router';

/** Closes every screen and shows the map at home, or the Welcome screen if there is no home. */
export function navigateToStart(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** A screen that a link opened can be the only one in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
