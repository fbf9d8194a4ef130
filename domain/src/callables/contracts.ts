import { z } from 'zod';

/** The name and payloads of one callable function, shared by its handler and its callers. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

/** One Firestore path segment, so that a request cannot address another collection. */
export const documentIdSchema = z.string().regex(/^[^/]{1,256}$/);

export const acceptSlotContract = {
  name: 'acceptSlot',
  requestSchema: z.object({ slotId: documentIdSchema }),
  responseSchema: z.object({ interviewId: z.string() }),
};

export const declineSlotContract = {
  name: 'declineSlot',
  requestSchema: z.object({ slotId: documentIdSchema }),
  responseSchema: z.null(),
};

export const completeInterviewContract = {
  name: 'completeInterview',
  requestSchema: z.object({ interviewId: documentIdSchema }),
  responseSchema: z.null(),
};

export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.object({}).nullable(),
  responseSchema: z.null(),
};

export const getServerTimeContract = {
  name: 'getServerTime',
  requestSchema: z.null(),
  responseSchema: z.object({ serverTime: z.number() }),
};
