import { INTRO_VIDEO_LIMITS } from '@rolelight/domain';
import type { UploadFailure } from '../../data/introVideo/draft';
import type { CaptureProblem } from '../../data/introVideo/draftStore';

const { minDurationSec, maxDurationSec, maxSizeMegabytes } = INTRO_VIDEO_LIMITS;

export const DURATION_RANGE_TEXT = `${minDurationSec}–${maxDurationSec} seconds`;
export const AUDIENCE_TEXT = 'Only for companies you apply to.';

export const TEXT_BY_CAPTURE_PROBLEM: Record<CaptureProblem, { title?: string; message: string }> = {
  'duration-out-of-range': { message: `Video must be ${DURATION_RANGE_TEXT}` },
  unreadable: { title: "Couldn't read that video", message: 'Choose another one or record it again.' },
  'camera-denied': {
    title: 'Camera access is off',
    message: 'Allow it in Settings to record, or choose a video you already have.',
  },
  'microphone-denied': {
    title: 'Microphone access is off',
    message: 'Allow it in Settings so that your video has sound.',
  },
};

export const MESSAGE_BY_UPLOAD_FAILURE: Record<UploadFailure, string> = {
  'connection-lost': 'The connection dropped.',
  stalled: 'The upload stopped making progress.',
  interrupted: 'The app closed before the upload finished.',
  refused: "The server didn't accept the upload.",
  'too-many-uploads': 'Too many uploads in a short time. Wait a few minutes.',
  'compression-failed': "Couldn't compress the video. Check that your phone has free space.",
  'too-large': `The video is over ${maxSizeMegabytes} MB even after compression. Try a shorter one.`,
  'file-missing': 'The video is no longer on this phone. Record or choose it again.',
  unknown: 'Something went wrong.',
};
