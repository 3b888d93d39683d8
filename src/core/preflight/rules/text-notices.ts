import { isTfrActiveDuring, type TfrFeature } from '@drone-airspace/contract';

import type { Finding, PreflightInput } from '../finding';

const NOTICE_GROUPS = {
  unreadable: {
    topic: 'tfr',
    status: 'unknown',
    noun: 'unreadable TFR',
    explanation: 'The FAA lists these, but their areas and times could not be read.',
  },
  local: {
    topic: 'notices',
    status: 'caution',
    noun: 'unmapped TFR',
    explanation: 'These have no shape, so the app can’t tell whether they cover this spot.',
  },
  standing: {
    topic: 'notices',
    status: 'info',
    noun: 'text-only notice',
    explanation:
      'These security and special notices have no shape, and many are nationwide. The verdict does not include them.',
  },
} as const;

/** Some standing notices are always in force, so a caution for them would appear everywhere. */
function classifyNotice({ properties }: TfrFeature): keyof typeof NOTICE_GROUPS {
  if (properties.detailStatus === 'unavailable') return 'unreadable';
  return ['security', 'other'].includes(properties.category) ? 'standing' : 'local';
}

/** Lists the notices without a shape that are in force during the flight. */
export function checkTextNotices({ tfrDocument, plan }: PreflightInput): Finding[] {
  const areas = (tfrDocument?.features ?? []).filter(
    ({ geometry, properties }) =>
      geometry === null &&
      isTfrActiveDuring(properties.schedules, plan.startEpochMs, plan.endEpochMs),
  );
  const allNotices = [...new Map(areas.map((area) => [area.properties.notamId, area])).values()];

  return Object.entries(NOTICE_GROUPS).flatMap(([groupName, { noun, ...group }]) => {
    const notices = allNotices.filter((notice) => classifyNotice(notice) === groupName);
    if (notices.length === 0) return [];
    return {
      ...group,
      id: `notices:${groupName}`,
      title: `${notices.length} ${noun}${notices.length === 1 ? '' : 's'}`,
      subtitle: 'No shape to check against this spot',
      source: { type: 'notices', notices },
    };
  });
}
