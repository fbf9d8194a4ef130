import { SKILL_COUNT_LIMITS } from '@rolelight/domain';
import type { Skill, SkillKind } from '@rolelight/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { formatSkillProficiency, SKILL_KIND_LABELS } from '../../../formatting/profile';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PendingChangeTag } from '../PendingChangeTag';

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
      {skills.map((skill, index) => (
        <Fragment key={skill.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={skill.name}
            subtitle={formatSkillProficiency(skill)}
            trailing={<PendingChangeTag keys={[skill.id]} />}
            accessoryIcon="ellipsis-horizontal"
            onPress={() => onSelect(skill)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
