import { TOPIC_NAMES, type Finding, type FindingStatus } from './finding';

export type VerdictStatus = Exclude<FindingStatus, 'info'>;

export const VERDICT_TITLES: Record<VerdictStatus, string> = {
  restricted: 'Restricted',
  authorization: 'Authorization needed',
  unknown: 'Not enough data',
  caution: 'Check conditions',
  clear: 'No restrictions found',
};

export const UNCHECKED_ITEMS_TEXT =
  'Other NOTAMs, parks and wildlife areas, and state, local and property rules.';
export const DISCLAIMER_TEXT = 'This check grants no authorization to fly.';

export interface Verdict {
  status: VerdictStatus;
  message: string;
  /** A part of `message`, emphasized at its last occurrence. */
  emphasis?: string;
  /** What the next lower status would have said, where the user needs both. */
  note?: string;
}

/** Returns a text such as "airspace, TFRs and weather", which is empty when nothing matches. */
function formatTopics(findings: readonly Finding[], status: FindingStatus): string {
  const names = findings
    .filter((finding) => finding.status === status)
    .map(({ topic }) => TOPIC_NAMES[topic]);
  // Hermes has no Intl.ListFormat.
  return [...new Set(names)].join(', ').replace(/, ([^,]+)$/, ' and $1');
}

/** `findings` must be ranked. The most severe one decides. */
export function computeVerdict(findings: readonly Finding[], isSampleAirspace: boolean): Verdict {
  const [firstFinding] = findings;
  const unknownTopics = formatTopics(findings, 'unknown');
  const cautionTopics = formatTopics(findings, 'caution');
  const sampleText = isSampleAirspace ? 'Sample airspace, not for flight planning. ' : '';
  const gapText = `${sampleText}Could not fully check ${unknownTopics}.`;
  const cautionNote = cautionTopics === '' ? undefined : `Also review ${cautionTopics}.`;

  switch (firstFinding?.status) {
    case 'restricted':
    case 'authorization': {
      const { status, explanation, emphasis } = firstFinding;
      // Conditions matter only for a flight that can take place.
      const note = status === 'authorization' ? cautionNote : undefined;
      return {
        status,
        message: explanation,
        emphasis,
        note: unknownTopics === '' ? note : gapText,
      };
    }
    case 'unknown':
      return {
        status: 'unknown',
        message: `${gapText} Use another source before you fly.`,
        emphasis: unknownTopics,
        note: cautionNote,
      };
    case 'caution':
      return {
        status: 'caution',
        message: `Review ${cautionTopics} before you fly.`,
        emphasis: cautionTopics,
      };
    default:
      return {
        status: 'clear',
        message: 'Nothing in the airspace, TFR or weather data limits this flight.',
        note: 'Not checked: other NOTAMs, parks, local rules.',
      };
  }
}
