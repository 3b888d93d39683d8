import { router } from 'expo-router';

export function openAddArea(): void {
  router.navigate('/add-area');
}

export function openOfflineAreas(): void {
  router.navigate('/settings/offline-areas', { withAnchor: true });
}
