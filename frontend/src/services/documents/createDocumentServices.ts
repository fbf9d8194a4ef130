import type { CoreServices } from '../core/types';
import type { DocumentServices } from './types';

export function createDocumentServices(_coreServices: CoreServices): DocumentServices {
  return {};
}
