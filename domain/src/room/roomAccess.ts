import { z } from 'zod';
import { documentIdSchema } from '../callables';

const iceConfigurationSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

/** One admission to a room. The next admission of the same user invalidates it. */
const roomTokenSchema = z.object({
  uid: z.string(),
  sessionId: z.string(),
  iceConfiguration: iceConfigurationSchema,
});
export type RoomToken = z.infer<typeof roomTokenSchema>;

const roomAccessSchema = z.object({ roomName: z.string(), token: roomTokenSchema });
export type RoomAccess = z.infer<typeof roomAccessSchema>;

export const createRoomAccessContract = {
  name: 'createRoomAccess',
  requestSchema: z.object({ interviewId: documentIdSchema }),
  responseSchema: roomAccessSchema,
};
