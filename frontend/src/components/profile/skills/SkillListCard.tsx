import { SKILL_COUNT_LIMITS } from '@rolelight/domain';
import type { Skill, SkillKind } from '@rolelight/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { formatSkillProficiency, SKILL_KIND_LABELS } from '../../../formatting/profile';
import { Card } from '../../ui/Card';
import { DividedRows } from '../../ui/DividedRows';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PendingProfileMark } from '../PendingProfileMark';

const EMPTY_MESSAGES: Record<SkillKind, string> = {
  primary: 'What you want to be hired for. Add one to see your matches.',
  secondary: 'What else you bring. These count towards your matches too.',
};

interface SkillListCardProps {
  kind: SkillKind;
  skills: Skill[];
  onSelect: (skill: Skill) => void;
}

export function SkillListCard({ kind, skills, onSelect }: SkillListCardProps): ReactElement {
  return (
    <Card gap="sm">
      <SectionLabel detail={`${skills.length} of ${SKILL_COUNT_LIMITS[kind]}`}>
        {`${SKILL_KIND_LABELS[kind]} skills`}
      </SectionLabel>
      {skills.length === 0 && <Text color="textMuted">{EMPTY_MESSAGES[kind]}</Text>}
      <DividedRows>
        {skills.map((skill) => (
          <Fragment key={skill.id}>
            <ListRow
              title={skill.name}
              subtitle={formatSkillProficiency(skill)}

              accessoryIcon="ellipsis-horizontal"
              onPress={() => onSelect(skill)}
            />
            <PendingProfileMark keys={[skill.id]} />
          </Fragment>
        ))}
      </DividedRows>
    </Card>
  );
}
