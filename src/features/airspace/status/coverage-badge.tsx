import type { AirspaceCoverage } from '../../../core/airspace/coverage';
import { Badge } from '../../../ui';

/** Labels data that is a sample or past its cycle. */
export function CoverageBadge({ coverage: { status } }: { coverage: AirspaceCoverage }) {
  if (status === 'sample') return <Badge label="SAMPLE" color="caution" />;
  return status === 'expired' ? <Badge label="EXPIRED" color="caution" /> : null;
}
