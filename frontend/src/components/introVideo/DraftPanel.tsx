import type { ReactElement } from 'react';
import type { VideoDraft } from '../../data/introVideo/draft';
import { DraftPreview } from './DraftPreview';
import { UploadFailureNotice } from './UploadFailureNotice';
import { UploadProgress } from './UploadProgress';
import { VideoHeading } from './VideoHeading';

export function DraftPanel({ draft, isReplacement }: { draft: VideoDraft; isReplacement: boolean }): ReactElement {
  const { status } = draft;
  return (
    <>
      <VideoHeading title={isReplacement ? 'New video' : 'Intro video'} status={status} />
      {status === 'preview' && <DraftPreview draft={draft} />}
      {(status === 'processing' || status === 'uploading') && <UploadProgress status={status} />}
      {status === 'failed' && <UploadFailureNotice failure={draft.failure} />}
    </>
  );
}
