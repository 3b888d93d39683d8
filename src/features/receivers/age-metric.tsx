import { formatDuration } from '../../core/units/format-time';
import { useTraffic } from '../../providers/use-runtime-state';
import { Metric } from '../../ui';

/** Below this age, tenths of a second show that messages keep arriving. */
const PRECISE_AGE_LIMIT_MS = 9950;

/** Shows the time since the monotonic time `eventAtMs`, which is null if the event never occurred. */
export function AgeMetric({ label, eventAtMs }: { label: string; eventAtMs: number | null }) {
  const nowMs = useTraffic((snapshot) => snapshot.nowMs);
  if (eventAtMs === null) return <Metric label={label} value="None" color="textSecondary" />;

  const ageMs = Math.max(0, nowMs - eventAtMs);
  if (ageMs < PRECISE_AGE_LIMIT_MS) {
    return <Metric label={label} value={(ageMs / 1000).toFixed(1)} unit="s ago" />;
  }
  const [value = '', unit = ''] = formatDuration(ageMs).split(' ');
  return <Metric label={label} value={value} unit={`${unit} ago`} />;
}
