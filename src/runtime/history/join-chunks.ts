import type { Clock } from '../../services/system';

const MAX_SLICE_DURATION_MS = 16;

/** Concatenates lazily computed `chunks`, and yields to the event loop so that alerts continue. */
export async function joinChunks(
  chunks: Iterable<string>,
  clock: Pick<Clock, 'getMonotonicMs' | 'startTimeout'>,
): Promise<string> {
  let text = '';
  let sliceStartMs = clock.getMonotonicMs();
  for (const chunk of chunks) {
    text += chunk;
    if (clock.getMonotonicMs() - sliceStartMs >= MAX_SLICE_DURATION_MS) {
      await new Promise<void>((resolve) => clock.startTimeout(resolve, 0));
      sliceStartMs = clock.getMonotonicMs();
    }
  }
  return text;
}
