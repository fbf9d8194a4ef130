import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconBadge } from '../../components/ui/IconBadge';
import { Row } from '../../components/ui/Row';
import { RowText } from '../../components/ui/RowText';
import { SectionLabel } from '../../components/ui/SectionLabel';

export interface Fact {
  icon: IconName;
  title: string;
  explanation: string;
}

export function FactsCard({ title, facts }: { title: string; facts: Fact[] }): ReactElement {
  return (
    <Card gap="lg">
      <SectionLabel>{title}</SectionLabel>
      {facts.map((fact) => (
        <Row key={fact.title} gap="md" align="flex-start">
          <IconBadge icon={fact.icon} />
          <RowText title={fact.title} subtitle={fact.explanation} />
        </Row>
      ))}
    </Card>
  );
}
