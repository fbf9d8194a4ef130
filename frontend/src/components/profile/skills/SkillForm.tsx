import {
  buildNewSkill,
  buildSkillFormValues,
  createSkillFormSchema,
  normalizeName,
  PROFILE_LIMITS,
  SKILL_LEVEL_LABELS,
} from '@rolelight/domain';
import type { Skill } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useProfileEditor, useProfileFields } from '../../../data/profile';
import { SKILL_KIND_LABELS } from '../../../formatting/profile';
import { DraftBanner } from '../../forms/DraftBanner';
import { FormSegmentedField } from '../../forms/FormSegmentedField';
import { useDraftForm } from '../../forms/useDraftForm';
import type { FormProps } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import { buildEntryDraftKey } from '../useEntrySheet';
import { CommonSpellingBanner } from './CommonSpellingBanner';

interface SkillFormProps extends FormProps {
  skill: Skill | undefined;
  initialName: string;
}

/** A new skill's draft is found again by the name it was opened with. A document id cannot contain a slash. */
function buildNewSkillDraftId(name: string): string {
  return normalizeName(name).slice(0, PROFILE_LIMITS.skillNameMaxLength).replaceAll('/', '|');
}

export function SkillForm({ skill, initialName, ...formProps }: SkillFormProps): ReactElement {
  const { generateId } = useServices();
  const editor = useProfileEditor();
  const [id] = useState(() => skill?.id ?? generateId());
  const otherSkills = Object.values(useProfileFields().skills).filter((other) => other.id !== id);
  const { control, submit, changeValue, draftState } = useDraftForm({
    ...formProps,
    draftKey: buildEntryDraftKey('skills', skill?.id ?? buildNewSkillDraftId(initialName)),
    savedValues: buildSkillFormValues(skill ?? buildNewSkill(initialName, otherSkills)),
    schema: createSkillFormSchema(otherSkills),
    save: (fields, draft) => editor.saveEntry('skills', { ...fields, id }, draft),
  });
  return (
    <>
      <DraftBanner {...draftState} />
      <FormTextField control={control} name="name" label="Skill" autoCorrect={false} returnKeyType="done" />
      <CommonSpellingBanner control={control} onAccept={(name) => changeValue('name', name)} />
      <FormSegmentedField
        control={control}
        name="kind"
        label="Kind"
        hint="Primary skills are what you want to be hired for."
        labelsByValue={SKILL_KIND_LABELS}
      />
      <FormSegmentedField control={control} name="level" label="Level" labelsByValue={SKILL_LEVEL_LABELS} />
      <FormTextField
        control={control}
        name="years"
        label="Years of experience"
        keyboardType="decimal-pad"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </>
  );
}
