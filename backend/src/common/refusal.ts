import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** Clients branch on `details.reason`; `message` is for logs. */
export function createRefusal(code: FunctionsErrorCode, reason: string, message: string): HttpsError {
  return new HttpsError(code, message, { reason });
}
