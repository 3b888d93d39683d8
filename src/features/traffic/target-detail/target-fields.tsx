import { format } from 'date-fns/format';

import type { TargetField } from '../../../core/descriptions/target-fields';
import { useServices } from '../../../providers/app-context';
import { toEpochMs } from '../../../runtime/to-epoch-ms';
import { FieldRows } from '../../records/field-rows';

interface TargetFieldsProps {
  fields: readonly TargetField[];
  lastSeenAtMs: number;
}

export function TargetFields({ fields, lastSeenAtMs }: TargetFieldsProps) {
  const lastSeenTime = format(toEpochMs(useServices().clock, lastSeenAtMs), 'h:mm:ss a');
  return <FieldRows fields={[...fields, { label: 'Last seen', value: lastSeenTime }]} />;
}
