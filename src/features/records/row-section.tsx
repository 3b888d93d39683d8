import type { ReactNode } from 'react';

import { ListCard, RaisedCard, SectionHeader } from '../../ui';

interface RowSectionProps {
  title: string;
  isOnSheet?: boolean;
  children: ReactNode;
}

export function RowSection({ title, isOnSheet = false, children }: RowSectionProps) {
  const RowCard = isOnSheet ? RaisedCard : ListCard;
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>{children}</RowCard>
    </>
  );
}
