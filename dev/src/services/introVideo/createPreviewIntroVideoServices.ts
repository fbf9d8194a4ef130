import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { IntroVideoServices } from '@rolelight/frontend/src/services/introVideo/types';

export function createPreviewIntroVideoServices(_coreServices: CoreServices): IntroVideoServices {
  return {};
}
