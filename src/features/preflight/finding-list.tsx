import { router } from 'expo-router';
import { Fragment } from 'react';

import type { Finding, FindingStatus } from '../../core/preflight/finding';
import { ListCard, ListRow, SectionHeader } from '../../ui';
import { getFindingColor, TOPIC_ICONS } from './finding-style';

/** The headings give each row's status in words, as well as in color. */
const SECTIONS: { title: string; statuses: FindingStatus[] }[] = [
  { title: 'Needs attention', statuses: ['restricted', 'authorization', 'unknown', 'caution'] },
  { title: 'Good to know', statuses: ['info'] },
  { title: 'No issues', statuses: ['clear'] },
];

function FindingRow({ finding }: { finding: Finding }) {
  const { id, topic, title, subtitle } = finding;
  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      iconColor={getFindingColor(finding)}
      title={title}
      subtitle={subtitle}
      onPress={() => router.navigate({ pathname: '/preflight/finding', params: { id } })}
    />
  );
}

export function FindingList({ findings }: { findings: readonly Finding[] }) {
  return SECTIONS.map((section) => {
    const sectionFindings = findings.filter(({ status }) => section.statuses.includes(status));
    if (sectionFindings.length === 0) return null;
    return (
      <Fragment key={section.title}>
        <SectionHeader title={`${section.title} · ${sectionFindings.length}`} />
        <ListCard>
          {sectionFindings.map((finding) => (
            <FindingRow key={finding.id} finding={finding} />
          ))}
        </ListCard>
      </Fragment>
    );
  });
}
