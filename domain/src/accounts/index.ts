export { DELETION_MARKER_TTL_MS, RECENT_SIGN_IN_MAX_AGE_MS } from './accountDeletion';
