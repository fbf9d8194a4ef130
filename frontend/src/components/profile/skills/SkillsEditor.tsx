import { hasPrimarySkill, listSkills, SKILL_KINDS } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { SkillSheet } from '../SkillSheet';
import type { SkillSheetSubject } from '../SkillSheet';
import { MatchCountBanner } from './MatchCountBanner';
import { SkillListCard } from './SkillListCard';
import { SkillSearch } from './SkillSearch';

export function SkillsEditor({ profile }: { profile: ProfileFields }): ReactElement {
  const [sheetSubject, setSheetSubject] = useState<SkillSheetSubject | null>(null);
  const heldNames = useMemo(() => Object.values(profile.skills).map(({ name }) => name), [profile.skills]);
  return (
    <>
      <SkillSearch heldNames={heldNames} onSelect={(initialName) => setSheetSubject({ initialName })} />
      {SKILL_KINDS.map((kind) => (
        <SkillListCard
          key={kind}
          kind={kind}
          skills={listSkills(profile, kind)}
          onSelect={(skill) => setSheetSubject({ skill })}
        />
      ))}
      {hasPrimarySkill(profile) && <MatchCountBanner />}
      <SkillSheet {...sheetSubject} isVisible={sheetSubject !== null} onClose={() => setSheetSubject(null)} />
    </>
  );
}
