import { DAY_MS, MINUTE_MS } from '../common';

export const RECENT_SIGN_IN_MAX_AGE_MS = 5 * MINUTE_MS;

/** Longer than the one-hour lifetime of an ID token, which stays valid after its account is deleted. */
export const DELETION_MARKER_TTL_MS = DAY_MS;
