import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Confirmation, Dialogs, Notifications } from '../../../src/services/outputs';

const TOAST_DURATION_MS = 3000;

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: PendingConfirmation | null;
}

export const overlayState = createStore<OverlayState>(() => ({ toast: null, confirmation: null }));

const enqueueConfirmation = pLimit(1);
let toastTimeoutId: number | undefined;

async function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) => {
    overlayState.setState({ confirmation: { ...confirmation, resolve } });
  });
  overlayState.setState({ confirmation: null });
  return isConfirmed;
}

export const dialogs: Dialogs = {
  // The overlays read the theme from its context.
  setTheme: () => undefined,
  showToast(message, kind) {
    overlayState.setState({ toast: { message, kind } });
    // A screenshot must not race with the dismissal.
    if (window.automationOptions) return;
    window.clearTimeout(toastTimeoutId);
    toastTimeoutId = window.setTimeout(
      () => overlayState.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
  },
  requestConfirmation: (confirmation) => enqueueConfirmation(showConfirmation, confirmation),
};

export const notifications: Notifications = {
  postNotification: ({ title, body }) => dialogs.showToast(`${title}: ${body}`, 'error'),
};
