/** The options of an `LRUCache` whose `fetchMethod` serves concurrent requests with one call. */
export const SHARED_CACHE_OPTIONS = {
  // An entry that is evicted while it loads still reaches the requests that wait for it.
  ignoreFetchAbort: true,
  // Entries expire by the wall clock, like the data in them.
  perf: { now: () => Date.now() },
  ttlResolution: 0,
};
