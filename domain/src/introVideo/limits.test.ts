import { validateClipDuration } from './limits';

describe('validateClipDuration', () => {
  it.each([
    [15_000, 15],
    [120_000, 120],
  ])('accepts %i ms as %i seconds', (durationMs, durationSec) => {
    expect(validateClipDuration(durationMs)).toEqual({ isValid: true, durationSec });
  });

  it('accepts a recording that the camera stopped a frame after the limit', () => {
    expect(validateClipDuration(120_033)).toEqual({ isValid: true, durationSec: 120 });
  });

  it.each([10_000, 14_000, 121_000])('rejects %i ms as out of range', (durationMs) => {
    expect(validateClipDuration(durationMs)).toEqual({ isValid: false, problem: 'duration-out-of-range' });
  });

  it.each([null, 0, NaN, Infinity])('rejects a duration of %p as unreadable', (durationMs) => {
    expect(validateClipDuration(durationMs)).toEqual({ isValid: false, problem: 'unreadable' });
  });
});
