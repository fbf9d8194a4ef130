import { buildImportReview, ImportError, isReviewEmpty, parseImportFiles } from '@rolelight/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ImportInstructions } from '../../components/resume/ImportInstructions';
import { NoticesCard } from '../../components/resume/NoticesCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { playErrorHaptic } from '../../components/ui/haptics';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useProfileFields } from '../../data/profile';
import type { StackScreenProps } from '../../navigation/types';
import { ImportReviewView } from './ImportReviewView';

const UNREADABLE_FILE_MESSAGE = "Couldn't open the file. Download it to this phone and try again.";

export function ProfileImportScreen({ navigation }: StackScreenProps<'ProfileImport'>): ReactElement {
  const { documents, crashReporter } = useServices();
  const profile = useProfileFields();
  const {
    mutate: chooseFiles,
    data: review,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => documents.pickFiles(async (files) => buildImportReview(await parseImportFiles(files), profile)),
    onError(failure) {
      playErrorHaptic();
      // An ImportError can quote the file's content, and it is not a fault of the app.
      if (!(failure instanceof ImportError)) crashReporter.reportError(failure);
    },
  });

  if (review && !isReviewEmpty(review)) return <ImportReviewView initialReview={review} onClose={navigation.goBack} />;

  const footer = (
    <Button icon="folder-open-outline" label="Choose a file" isLoading={isPending} onPress={chooseFiles} />
  );
  return (
    // The key scrolls back to the top, where a new error appears.
    <Screen key={error?.message} title="Import your profile" onBack={navigation.goBack} footer={footer}>
      {error && (
        <Banner tone="danger" message={error instanceof ImportError ? error.message : UNREADABLE_FILE_MESSAGE} />
      )}
      {review ? (
        <Stack>
          <EmptyState
            illustration="document"
            title="Nothing new to import"
            message="This file adds nothing to your profile."
          />
          <NoticesCard notices={review.notices} />
        </Stack>
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
