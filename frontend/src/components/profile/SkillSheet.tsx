import type { Skill } from '@rolelight/domain';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { FormSheet } from '../forms/FormSheet';
import type { SheetVisibility } from '../forms/FormSheet';
import type { FormHandle } from '../forms/useDraftForm';
import { SkillForm } from './skills/SkillForm';
import { useRemoveEntryAction } from './useRemoveEntryAction';

export interface SkillSheetSubject {
  /** The skill to edit. Without it the sheet adds one. */
  skill?: Skill;
  /** The name of the skill to add. */
  initialName?: string;
}

/** Validates and saves one skill of the profile, then closes. */
export function SkillSheet({
  skill,
  initialName = '',
  ...visibility
}: SkillSheetSubject & SheetVisibility): ReactElement {
  const formRef = useRef<FormHandle>(null);
  const removeAction = useRemoveEntryAction('skills', skill, visibility.onClose);
  return (
    <FormSheet
      {...visibility}
      title={skill ? 'Edit skill' : 'New skill'}
      formRef={formRef}
      submitLabel="Save skill"
      removeAction={removeAction}
    >
      <SkillForm
        key={skill?.id ?? initialName}
        ref={formRef}
        skill={skill}
        initialName={initialName}
        onSaved={visibility.onClose}
      />
    </FormSheet>
  );
}
