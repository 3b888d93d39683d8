import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  {
    name: 'onboarding',
    settings: { hasCompletedOnboarding: false },
    permissions: { location: 'undetermined', bluetooth: 'undetermined' },
  },
  { name: 'onboarding-notifications-prompt', permissions: { notifications: 'undetermined' } },
  { name: 'onboarding-motion-prompt', permissions: { motion: 'undetermined' } },
];
