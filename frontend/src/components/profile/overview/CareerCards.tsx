import { listEducation, listExperience, listSkills, SKILL_KINDS } from '@rolelight/domain';
import type { ProfileFields, Skill, SkillKind } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { SKILL_KIND_LABELS } from '../../../formatting/profile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { EntryList } from '../EntryList';
import { PendingProfileMark } from '../PendingProfileMark';
import { SectionCard } from './SectionCard';

function SkillTags({ kind, skills }: { kind: SkillKind; skills: Skill[] }): ReactElement | null {
  if (skills.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="textMuted">
        {SKILL_KIND_LABELS[kind]}
      </Text>
      <Row wrap>
        {skills.map(({ id, name }) => (
          <Tag key={id} label={name} tone={kind === 'primary' ? 'accent' : 'neutral'} />
        ))}
      </Row>
    </Stack>
  );
}

export function CareerCards({ profile }: { profile: ProfileFields }): ReactElement {
  const roles = listExperience(profile);
  const qualifications = listEducation(profile);
  return (
    <>
      <SectionCard section="skills">
        {Object.keys(profile.skills).length === 0 && (
          <Text color="textMuted">No skills yet. Add one to see your matches.</Text>
        )}
        {SKILL_KINDS.map((kind) => (
          <SkillTags key={kind} kind={kind} skills={listSkills(profile, kind)} />
        ))}
        <PendingProfileMark keys={['skills']} />
      </SectionCard>
      <SectionCard section="experience">
        {roles.length === 0 && (
          <Text color="textMuted">
            {profile.hasNoExperience ? 'No work experience yet.' : 'Add your roles, or say you have none.'}
          </Text>
        )}
        <EntryList entries={roles} />
      </SectionCard>
      <SectionCard section="education">
        {qualifications.length === 0 && <Text color="textMuted">Add a degree, diploma or course.</Text>}
        <EntryList entries={qualifications} />
      </SectionCard>
    </>
  );
}
