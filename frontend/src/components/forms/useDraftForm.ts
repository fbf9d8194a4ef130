import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { Ref } from 'react';
import { useForm } from 'react-hook-form';
import type { Control, FieldErrors, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { useFormDraft } from '../../data/drafts';
import type { FormDraft } from '../../data/queue/edit';
import { playErrorHaptic } from '../ui/haptics';
import { pickChangedFields } from './pickChangedFields';
import { useScrollToErrorOnSubmit } from './useScrollToErrorOnSubmit';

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

export type NextKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

interface DraftForm<Values extends FieldValues, Output> extends FormHandle {
  control: Control<Values, unknown, Output>;
  /** Returns the props that make an input's return key focus the field `name`. */
  getNextKeyProps: (name: FieldPath<Values>) => NextKeyProps;
  /** Changes a field as if the candidate had typed `value`. */
  changeValue: <Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) => void;
  draftState: DraftState;
}

/** A validated form whose typed values survive a restart and a refused write. */
export function useDraftForm<Values extends FieldValues, Output>({
  ref,
  onSaved,
  draftKey,
  savedValues,
  schema,
  save,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const draft = useFormDraft(draftKey);
  const isSaved = useRef(false);
  const [restoredFields, setRestoredFields] = useState(() => pickChangedFields(draft.fields, savedValues));
  const { control, formState, setFocus, setValue, handleSubmit, getValues, reset, subscribe, trigger } = useForm<
    Values,
    unknown,
    Output
  >({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  useScrollToErrorOnSubmit(formState.submitCount);

  const showFields = useEffectEvent((fields: FieldValues) =>
    reset({ ...savedValues, ...fields }, { keepDefaultValues: true, keepDirtyValues: false, keepFieldsRef: true }),
  );
  useEffect(() => showFields(restoredFields), [restoredFields]);

  const getChangedFields = (): FieldValues => pickChangedFields(getValues(), savedValues);

  // A refusal that arrives while the form is open takes its fields out of `savedValues`.
  const showRefusedFields = useEffectEvent((refusedFields: FieldValues) => {
    const newerFields = pickChangedFields(getChangedFields(), refusedFields);
    showFields({ ...refusedFields, ...newerFields });
    if (Object.keys(newerFields).length > 0) draft.saveDraft(getChangedFields());
  });
  useEffect(() => {
    if (draft.refusedFields) showRefusedFields(draft.refusedFields);
  }, [draft.refusedFields]);

  function updateDraft(): void {
    const changedFields = getChangedFields();
    if (Object.keys(changedFields).length > 0) {
      draft.saveDraft(changedFields);
    } else {
      draft.discardDraft();
    }
  }

  const handleChange = useEffectEvent((errors: FieldErrors<Values> = {}) => {
    updateDraft();
    // A change can correct another field's error, such as the country of a phone number.
    const invalidFieldNames = Object.keys(errors) as FieldPath<Values>[];
    if (invalidFieldNames.length > 0) void trigger(invalidFieldNames);
  });
  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback: ({ type, errors }) => type === 'change' && handleChange(errors),
    });
  }, [subscribe]);

  async function saveOnce(output: Output): Promise<void> {
    // Every form closes after saving, and a second tap can arrive before it has.
    if (isSaved.current) return;
    isSaved.current = true;
    await save(output, draft.submitDraft(getChangedFields()));
    onSaved();
  }
  const submit = (): Promise<void> => handleSubmit(saveOnce, playErrorHaptic)();
  useImperativeHandle(ref, () => ({ submit }));

  function discardDraft(): void {
    draft.discardDraft();
    setRestoredFields({});
  }

  return {
    control,
    submit,
    getNextKeyProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    }),
    changeValue(name, value) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
      updateDraft();
    },
    draftState: { hasRestoredDraft: Object.keys(restoredFields).length > 0, discardDraft },
  };
}
