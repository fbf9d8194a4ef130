import { DAY_MS } from '../common';

/** The server deletes an unpublished `introVideos` record of this age, and its file. */
export const UNPUBLISHED_VIDEO_TTL_MS = 30 * DAY_MS;

/** A retry reuses its record only below this age, so that no attempt runs on a record that the server may delete. */
export const VIDEO_RECORD_REUSE_MAX_AGE_MS = DAY_MS;
