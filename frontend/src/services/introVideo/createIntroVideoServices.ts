import type { CoreServices } from '../core/types';
import type { IntroVideoServices } from './types';

export function createIntroVideoServices(_coreServices: CoreServices): IntroVideoServices {
  return {};
}
