export { createDocumentServices as createPhoneDocumentServices } from '@rolelight/frontend/src/services/documents/createDocumentServices';
