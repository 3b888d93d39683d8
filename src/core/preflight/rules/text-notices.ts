import { isTfrActiveDuring, type TfrFeature } from '@drone-airspace/contract';

import { joinText } from '../../descriptions/join-text';
import type { Finding, PreflightInput } from '../finding';
import { canNoticeApplyAt } from '../notice-scope';

const NOTICE_GROUPS = [
  {
    name: 'unreadable',
    topic: 'tfr',
    status: 'unknown',
    noun: 'unreadable TFR',
    explanation:
      'The area and times could not be read, so the app can’t rule out this spot. Read the full notice before you fly.',
  },
  {
    name: 'unmapped',
    topic: 'notices',
    status: 'caution',
    noun: 'unmapped TFR',
    explanation:
      'The FAA gives no shape, so the app can’t rule out this spot. Read the notice before you fly.',
  },
  {
    name: 'standing',
    topic: 'notices',
    status: 'info',
    noun: 'text-only notice',
    explanation:
      'Some security and special notices have no shape, and many are nationwide. The verdict does not include them.',
  },
  {
    name: 'distant',
    topic: 'notices',
    status: 'info',
    noun: 'out-of-state notice',
    explanation:
      'A notice without a shape does not affect the verdict when the FAA lists it for a state far from this spot.',
  },
] as const;

type NoticeGroupName = (typeof NOTICE_GROUPS)[number]['name'];

/** Some standing notices are always in force, so a caution for them would appear everywhere. */
function classifyNotice(notice: TfrFeature, { site }: PreflightInput): NoticeGroupName {
  const { detailStatus, category } = notice.properties;
  if (!canNoticeApplyAt(notice, site.position)) return 'distant';
  if (detailStatus === 'unavailable') return 'unreadable';
  return category === 'security' || category === 'other' ? 'standing' : 'unmapped';
}

/** Lists the group's notices without a shape that can be in force during the flight. */
export function listTextNotices(groupName: NoticeGroupName, input: PreflightInput): TfrFeature[] {
  const { tfrDocument, plan } = input;
  const areas = (tfrDocument?.features ?? [])
    .filter((area) => area.geometry === null && classifyNotice(area, input) === groupName)
    .filter(
      ({ properties }) =>
        properties.detailStatus !== 'current' ||
        isTfrActiveDuring(properties.schedules, plan.startEpochMs, plan.endEpochMs),
    );
  return [...new Map(areas.map((area) => [area.properties.notamId, area])).values()];
}

export function checkTextNotices(input: PreflightInput): Finding[] {
  return NOTICE_GROUPS.flatMap(({ name, noun, ...group }) => {
    const notices = listTextNotices(name, input);
    const [firstNotice, ...otherNotices] = notices;
    if (firstNotice === undefined) return [];
    const hasOthers = otherNotices.length > 0;
    return {
      ...group,
      id: `notices:${name}`,
      title: `${notices.length} ${noun}${hasOthers ? 's' : ''}`,
      subtitle: joinText([
        firstNotice.properties.title,
        hasOthers ? `${otherNotices.length} more` : null,
      ]),
      source: { type: 'notices', notices },
    };
  });
}
