import { router, type Href } from 'expo-router';

/** Opens a sheet route of the Map. It replaces an open sheet, so that Back returns to the Map. */
export function openSheet(href: Href): void {
  if (router.canDismiss()) router.replace(href);
  else router.navigate(href, { withAnchor: true });
}

export function closeSheet(): void {
  router.dismissTo('/');
}
