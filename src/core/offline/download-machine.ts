import { assign, createActor, fromCallback, setup } from 'xstate';

import type { AreaContents, DownloadFailure, DownloadProgress, OfflineArea } from './offline-area';

/** What a running download reports. */
type DownloadReport =
  | { type: 'progress'; progress: DownloadProgress }
  | { type: 'complete'; contents: AreaContents }
  | { type: 'fail'; failure: DownloadFailure };

/** The scheduler sends `start` and `retry`. The user causes the others. */
interface DownloadCommand {
  type: 'start' | 'retry' | 'pause' | 'resume' | 'update' | 'cancel';
}

export type DownloadContext = Omit<OfflineArea, 'status'>;
export type DownloadActor = ReturnType<typeof createDownloadActor>;

/** Starts to download `area`, and returns a function that aborts the download. */
export type StartDownload = (
  area: DownloadContext,
  sendReport: (report: DownloadReport) => void,
) => () => void;

/** These can end without any action by the user. */
const TRANSIENT_FAILURES: readonly (DownloadFailure | null)[] = ['unreachable', 'badResponse'];

function createDownloadMachine({ status, ...initialContext }: OfflineArea, start: StartDownload) {
  // A canceled update leaves the area as it was.
  const cancel = [{ guard: 'hasContents', target: 'ready' }, { target: 'canceled' }] as const;
  return setup({
    types: { context: {} as DownloadContext, events: {} as DownloadReport | DownloadCommand },
    actors: {
      download: fromCallback<DownloadReport, DownloadContext>(({ input, sendBack }) =>
        start(input, sendBack),
      ),
    },
    guards: {
      hasContents: ({ context }) => context.contents !== null,
      isFailureTransient: ({ context }) => TRANSIENT_FAILURES.includes(context.failure),
    },
  }).createMachine({
    id: 'download',
    context: initialContext,
    // A stored status of `downloading` means that the app was killed during the download.
    initial: status === 'downloading' ? 'queued' : status,
    states: {
      queued: { on: { start: 'downloading', pause: 'paused', cancel } },
      downloading: {
        invoke: { src: 'download', input: ({ context }) => context },
        entry: assign({ progress: ({ context }) => ({ ...context.progress, remainingMs: null }) }),
        on: {
          progress: { actions: assign({ progress: ({ event }) => event.progress }) },
          complete: {
            target: 'ready',
            actions: assign({ contents: ({ event }) => event.contents }),
          },
          fail: { target: 'failed', actions: assign({ failure: ({ event }) => event.failure }) },
          pause: 'paused',
          cancel,
        },
      },
      paused: { on: { resume: 'queued', cancel } },
      failed: {
        exit: assign({ failure: null }),
        on: { retry: { guard: 'isFailureTransient', target: 'queued' }, resume: 'queued', cancel },
      },
      ready: {
        exit: assign({ progress: ({ context }) => ({ ...context.progress, fraction: 0 }) }),
        on: { update: 'queued' },
      },
      canceled: { type: 'final' },
    },
  });
}

/** Returns an actor, not yet started, that continues from the stored status of `area`. */
export function createDownloadActor(area: OfflineArea, startDownload: StartDownload) {
  return createActor(createDownloadMachine(area, startDownload));
}
