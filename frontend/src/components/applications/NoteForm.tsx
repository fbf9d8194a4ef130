import { NOTE_MAX_LENGTH, type Application } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { getNoteKey, useSaveNote } from '../../data/notes';
import { formatCount } from '../../formatting/text';
import { DraftBanner } from '../forms/DraftBanner';
import { useDraftForm, type FormProps } from '../forms/useDraftForm';
import { FormTextField } from '../ui/FormTextField';

const noteFormSchema = z.object({
  text: z
    .string()
    .trim()
    .max(NOTE_MAX_LENGTH, `A note can have up to ${formatCount(NOTE_MAX_LENGTH, 'character')}`),
});

interface NoteFormProps extends FormProps {
  application: Application;
  savedText: string;
}

export function NoteForm({ application, savedText, ...formProps }: NoteFormProps): ReactElement {
  const saveNote = useSaveNote();
  const { control, draftState } = useDraftForm({
    ...formProps,
    draftKey: getNoteKey(application.id),
    savedValues: { text: savedText },
    schema: noteFormSchema,
    save: ({ text }, draft) => saveNote(application, text, draft),
  });

  return (
    <>
      <DraftBanner {...draftState} />
      <FormTextField
        control={control}
        name="text"
        label="Your note"
        placeholder="Questions to ask, people you met, things to follow up"
        multiline
        autoFocus
      />
    </>
  );
}
