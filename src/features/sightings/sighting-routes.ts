import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import type { Sighting } from '../../core/sightings/sighting';

export interface SightingDraft {
  sighting: Sighting;
  isNew: boolean;
}

/** Hands a sighting to the form. A link could forge its facts if they were route parameters. */
export const draftStore = createStore<SightingDraft | null>(() => null);

/** With null, the form logs a drone without Remote ID. */
export function openSightingForm(draft: SightingDraft | null): void {
  draftStore.setState(draft, true);
  router.navigate('/sightings/edit');
}

export function openSighting(id: string): void {
  router.navigate({ pathname: '/sightings/[id]', params: { id } });
}
