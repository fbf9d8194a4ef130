import { countSkillsAfterImport, SKILL_KINDS } from '@rolelight/domain';
import type { ImportReview, ProficiencyFormValues, ProfileFields, SkillProficiency } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { describeEntry } from '../../formatting/profile';
import { describeBasicsChange, describePreferences } from './descriptions';
import { NoticesCard } from './NoticesCard';
import { ProficiencyCard } from './ProficiencyCard';
import { SelectionCard } from './SelectionCard';
import { SkillSelectionCard } from './SkillSelectionCard';

interface ReviewCardsProps {
  review: ImportReview;
  profile: ProfileFields;
  proficiencyControl: Control<ProficiencyFormValues, unknown, SkillProficiency>;
  onChange: (review: ImportReview) => void;
}

export function ReviewCards({ review, profile, proficiencyControl, onChange }: ReviewCardsProps): ReactElement {
  return (
    <>
      <SelectionCard
        label="Basics"
        items={review.basics}
        describeValue={describeBasicsChange}
        onChange={(basics) => onChange({ ...review, basics })}
      />
      {SKILL_KINDS.map((kind) => (
        <SkillSelectionCard
          key={kind}
          kind={kind}
          skills={review.skills}
          totalCount={countSkillsAfterImport(review, profile, kind)}
          onChange={(skills) => onChange({ ...review, skills })}
        />
      ))}
      <ProficiencyCard control={proficiencyControl} skills={review.skills} />
      <SelectionCard
        label="Experience"
        items={review.experience}
        describeValue={describeEntry}
        onChange={(experience) => onChange({ ...review, experience })}
      />
      <SelectionCard
        label="Education"
        items={review.education}
        describeValue={describeEntry}
        onChange={(education) => onChange({ ...review, education })}
      />
      <SelectionCard
        label="Preferences"
        items={review.preferences}
        describeValue={describePreferences}
        onChange={(preferences) => onChange({ ...review, preferences })}
      />
      <NoticesCard notices={review.notices} />
    </>
  );
}
