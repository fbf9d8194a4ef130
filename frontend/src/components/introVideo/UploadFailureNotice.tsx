import type { ReactElement } from 'react';
import { useIntroVideoWorkflow } from '../../contexts/IntroVideoContext';
import { canRetryUpload, type UploadFailure } from '../../data/introVideo/draft';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { DiscardButton } from './DiscardButton';
import { MESSAGE_BY_UPLOAD_FAILURE } from './messages';
import { UploadButton } from './UploadButton';

export function UploadFailureNotice({ failure }: { failure: UploadFailure }): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const canRetry = canRetryUpload(failure);
  const cause = MESSAGE_BY_UPLOAD_FAILURE[failure];
  return (
    <>
      <Banner
        tone="danger"
        title="Upload failed"
        message={canRetry ? `${cause} Your video is safe on this phone.` : cause}
      />
      {canRetry ? (
        <Stack gap="sm">
          <UploadButton label="Retry" icon="refresh" />
          <DiscardButton />
        </Stack>
      ) : (
        <Button label="Start over" onPress={workflow.discardDraft} />
      )}
    </>
  );
}
