import type { ComponentType } from 'react';

/** The color of the clock and the icons. */
export type StatusBarStyle = 'light' | 'dark';

/** Sets the style of the system's status bar. The instance that was mounted last applies. */
export type StatusBarComponent = ComponentType<{ style: StatusBarStyle }>;
