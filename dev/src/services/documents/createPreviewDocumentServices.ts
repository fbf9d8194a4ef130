import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { DocumentServices } from '@rolelight/frontend/src/services/documents/types';

export function createPreviewDocumentServices(_coreServices: CoreServices): DocumentServices {
  return {};
}
