import { SECOND_MS } from '../common';

export const INTRO_VIDEO_LIMITS = {
  minDurationSec: 15,
  maxDurationSec: 120,
  /** Applies to the compressed file. */
  maxSizeMegabytes: 100,
} as const;

// Decimal, as in the file sizes that iOS and Android display.
const BYTES_PER_MEGABYTE = 1_000_000;

export const INTRO_VIDEO_MAX_SIZE_BYTES = INTRO_VIDEO_LIMITS.maxSizeMegabytes * BYTES_PER_MEGABYTE;

export type ClipProblem = 'unreadable' | 'duration-out-of-range';
export type ClipValidation = { isValid: true; durationSec: number } | { isValid: false; problem: ClipProblem };

/** Compares whole seconds, because a camera that stops at the limit overshoots it by a few frames. */
export function validateClipDuration(durationMs: number | null): ClipValidation {
  if (durationMs === null || !Number.isFinite(durationMs) || durationMs <= 0) {
    return { isValid: false, problem: 'unreadable' };
  }
  const durationSec = Math.round(durationMs / SECOND_MS);
  if (durationSec < INTRO_VIDEO_LIMITS.minDurationSec || durationSec > INTRO_VIDEO_LIMITS.maxDurationSec) {
    return { isValid: false, problem: 'duration-out-of-range' };
  }
  return { isValid: true, durationSec };
}
