import { useEffect, useState } from 'react';

import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';

export interface RecordQuery<Value> {
  status: 'loading' | 'ready' | 'failed';
  /** The result of the last read that succeeded. */
  value: Value | null;
  retryRead: () => void;
}

export function useEditCount(): number {
  return useLiveStore(useRuntime().history.editCount, (count) => count);
}

/**
 * Reads again after each edit or deletion, and when `revision` changes. `readValue` must keep its
 * identity between renders.
 */
export function useRecordQuery<Value>(
  readValue: () => Promise<Value | null>,
  revision = 0,
): RecordQuery<Value> {
  const editCount = useEditCount();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Omit<RecordQuery<Value>, 'retryRead'>>({
    status: 'loading',
    value: null,
  });

  useEffect(() => {
    let isLatestRead = true;
    readValue().then(
      (value) => isLatestRead && setResult({ status: 'ready', value }),
      () => isLatestRead && setResult(({ value }) => ({ status: 'failed', value })),
    );
    return () => {
      isLatestRead = false;
    };
  }, [readValue, editCount, revision, retryCount]);

  return { ...result, retryRead: () => setRetryCount((count) => count + 1) };
}
