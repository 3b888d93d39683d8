export interface LoadSummary {
  readCount: number;
  /** Valid records that the app has no use for, such as foreign airspace and closed airports. */
  skippedCount: number;
  rejectedCount: number;
  /** The reasons for the first few rejections. */
  rejections: string[];
  currencyDate?: Date;
}

const MAX_REPORTED_REJECTION_COUNT = 20;
const MAX_REJECTED_FRACTION = 0.01;
const MAX_SHRINK_FRACTION = 0.1;
/** Keeps the two fractions from failing a small dataset over a few records. */
const TOLERATED_RECORD_COUNT = 10;

export function addRejection(summary: LoadSummary, location: string, reason: string): void {
  summary.rejectedCount++;
  if (summary.rejections.length < MAX_REPORTED_REJECTION_COUNT) {
    summary.rejections.push(`${location}: ${reason}`);
  }
}

export function getRecordCount({ readCount, skippedCount, rejectedCount }: LoadSummary): number {
  return readCount - skippedCount - rejectedCount;
}

/** Throws if the records should not replace a version that has `previousCount` of them. */
export function assertLoadComplete(summary: LoadSummary, previousCount: number): void {
  const { readCount, rejectedCount, rejections } = summary;
  const recordCount = getRecordCount(summary);
  const maxRejectedCount = Math.max(TOLERATED_RECORD_COUNT, readCount * MAX_REJECTED_FRACTION);
  const maxShrinkCount = Math.max(TOLERATED_RECORD_COUNT, previousCount * MAX_SHRINK_FRACTION);

  if (readCount === 0) throw new Error('The source has no records');
  if (rejectedCount > Math.min(maxRejectedCount, recordCount)) {
    const reasons = rejections.slice(0, 3).join('; ');
    throw new Error(`${rejectedCount} of ${readCount} records were rejected (${reasons})`);
  }
  if (recordCount === 0) throw new Error(`None of the ${readCount} records belongs to the dataset`);
  if (previousCount - recordCount > maxShrinkCount) {
    throw new Error(
      `The source appears truncated: it has ${recordCount} records, and the version in service ` +
        `has ${previousCount}. Import with --allow-shrink if that is intended`,
    );
  }
}
