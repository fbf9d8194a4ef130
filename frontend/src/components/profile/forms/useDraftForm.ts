import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { Ref } from 'react';
import { useForm } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useFormDraft } from '../../../data/drafts';
import type { FormDraft } from '../../../data/queue/edit';
import { playErrorHaptic } from '../../ui/haptics';
import { pickChangedFields } from './pickChangedFields';

// A draft holds only the changed fields, so that restoring it cannot undo a change made elsewhere.
const changedFieldsSchema = z.record(z.string(), z.unknown());

export interface FormHandle {
  submit(): Promise<void>;
}

/** The submit button is in the footer of the surrounding screen or sheet, which reaches the form through `ref`. */
export interface FormProps {
  ref: Ref<FormHandle>;
  onSaved: () => void;
}

interface DraftFormOptions<Values, Output> extends FormProps {
  draftKey: string;
  /** Fields that the candidate has not changed follow these values. */
  savedValues: Values;
  schema: z.ZodType<Output, Values>;
  save: (output: Output, draft: FormDraft) => Promise<void>;
}

export interface DraftState {
  hasRestoredDraft: boolean;
  discardDraft: () => void;
}

/** A validated form whose typed values survive a restart and a refused write. */
export function useDraftForm<Values extends FieldValues, Output>({
  ref,
  onSaved,
  draftKey,
  savedValues,
  schema,
  save,
}: DraftFormOptions<Values, Output>): Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'setFocus'> &
  FormHandle & { draftState: DraftState } {
  const draft = useFormDraft(draftKey, changedFieldsSchema);
  const [restoredFields, setRestoredFields] = useState(draft.draftValues ?? {});
  const { control, setFocus, handleSubmit, getValues, reset, subscribe } = useForm<Values, unknown, Output>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });

  const showFields = useEffectEvent((fields: FieldValues) =>
    reset({ ...savedValues, ...fields }, { keepDefaultValues: true, keepDirtyValues: false, keepFieldsRef: true }),
  );
  useEffect(() => showFields(restoredFields), [restoredFields]);

  const saveDraft = useEffectEvent(() => draft.saveDraft(pickChangedFields(getValues(), savedValues)));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && saveDraft() }),
    [subscribe],
  );

  const submit = handleSubmit(async (output) => {
    await save(output, draft.submitDraft(pickChangedFields(getValues(), savedValues)));
    onSaved();
  }, playErrorHaptic);
  useImperativeHandle(ref, () => ({ submit }));

  function discardDraft(): void {
    draft.discardDraft();
    setRestoredFields({});
  }

  const hasRestoredDraft = Object.keys(restoredFields).length > 0;
  return { control, setFocus, submit, draftState: { hasRestoredDraft, discardDraft } };
}
