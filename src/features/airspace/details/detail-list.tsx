import { DetailRow, DividedRows } from '../../../ui';

/** One row for each label whose value is not null. */
export function DetailList({ values }: { values: Record<string, string | null> }) {
  return (
    <DividedRows>
      {Object.entries(values).map(
        ([label, value]) => value !== null && <DetailRow key={label} label={label} value={value} />,
      )}
    </DividedRows>
  );
}
