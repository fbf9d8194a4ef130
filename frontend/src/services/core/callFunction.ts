import { SECOND_MS } from '@rolelight/domain';
import type { CallableContract } from '@rolelight/domain';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

// The SDK reports a network failure as `internal`.
const NETWORK_ERROR_CODES = ['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded'];

const errorDetailsSchema = z.object({ reason: z.string() });

export class CallableError extends Error {
  /** The function's `details.reason`; `offline` when it gave no answer; otherwise `unknown`. */
  readonly reason: string;

  constructor(functionName: string, reason: string, cause?: unknown) {
    super(`callable ${functionName} failed with reason ${reason}`, { cause });
    this.reason = reason;
  }
}

function getFailureReason(error: unknown): string {
  if (!(error instanceof FunctionsError)) return 'unknown';
  const details = errorDetailsSchema.safeParse(error.details);
  if (details.success) return details.data.reason;
  return NETWORK_ERROR_CODES.includes(error.code) ? 'offline' : 'unknown';
}

/** Rejects only with CallableError. */
export async function callFunction<Request, Response>(
  functions: Functions,
  contract: CallableContract<Request, Response>,
  request: Request,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  try {
    const { data } = await httpsCallable(functions, contract.name, { timeout: timeoutMs })(request);
    return contract.responseSchema.parse(data);
  } catch (error) {
    throw new CallableError(contract.name, getFailureReason(error), error);
  }
}
