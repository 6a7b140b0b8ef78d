import { type Href, router } from 'expo-router';

/** Opens `href`, a route of the tab navigator. Above the tabs, `router.navigate` would stack a second copy of them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
