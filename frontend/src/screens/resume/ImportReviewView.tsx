import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildImportChanges,
  countSelectedItems,
  DEFAULT_PROFICIENCY,
  getImportLimitError,
  proficiencyFormSchema,
} from '@rolelight/domain';
import type { ImportReview } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ReviewCards } from '../../components/resume/ReviewCards';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { playErrorHaptic } from '../../components/ui/haptics';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import { useProfileEditor, useProfileFields } from '../../data/profile';
import { formatCount } from '../../formatting/text';

function formatIntroduction({ notices }: ImportReview): string {
  const instruction = 'Nothing is saved until you import.';
  if (notices.length === 0) return instruction;
  return `${instruction} See ${formatCount(notices.length, 'note')} at the end on what was skipped or changed.`;
}

interface ImportReviewViewProps {
  initialReview: ImportReview;
  onClose: () => void;
}

export function ImportReviewView({ initialReview, onClose }: ImportReviewViewProps): ReactElement {
  const { generateId } = useServices();
  const { showToast } = useToast();
  const editor = useProfileEditor();
  // The live profile would count the imported entries twice while the screen closes.
  const [profile] = useState(useProfileFields());
  const [review, setReview] = useState(initialReview);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { level: DEFAULT_PROFICIENCY.level, years: String(DEFAULT_PROFICIENCY.years) },
    resolver: zodResolver(proficiencyFormSchema),
    mode: 'onTouched',
  });
  const { isSubmitting, isSubmitSuccessful } = formState;
  const selectedCount = countSelectedItems(review);
  const limitError = getImportLimitError(review, profile);

  const importSelection = handleSubmit(async (proficiency) => {
    await editor.saveFields(buildImportChanges(review, proficiency, generateId));
    showToast({ tone: 'success', message: `${formatCount(selectedCount, 'item')} imported` });
    onClose();
  }, playErrorHaptic);

  const footer = (
    <>
      <FieldError message={limitError} />
      <Button
        label={selectedCount === 0 ? 'Choose what to import' : `Import ${formatCount(selectedCount, 'item')}`}
        disabled={selectedCount === 0 || limitError !== undefined}
        isLoading={isSubmitting || isSubmitSuccessful}
        onPress={importSelection}
      />
    </>
  );
  return (
    <Screen title="Review import" onBack={onClose} footer={footer}>
      <Banner tone="accent" title="Here's what we found" message={formatIntroduction(review)} isAnnounced />
      <ReviewCards review={review} profile={profile} proficiencyControl={control} onChange={setReview} />
    </Screen>
  );
}
