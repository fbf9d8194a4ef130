import { createRoomAccessContract } from '@rolelight/domain';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { CallableError } from '../../services/core/callFunction';
import { useCallable } from '../core/useCallable';
import type { RoomHandle } from './useVideoRoom';

export interface JoinAction {
  join(): void;
  isJoining: boolean;
  failureReason: string | null;
}

function getFailureReason(error: Error): string {
  return error instanceof CallableError ? error.reason : 'unknown';
}

export function useJoinRoom({ room, startPreview }: RoomHandle, interviewId: string): JoinAction {
  const { callPermissions } = useServices();
  const createRoomAccess = useCallable(createRoomAccessContract);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { roomName, token } = await createRoomAccess.mutateAsync({ interviewId });
      // A lost connection released the devices, so a rejoin opens them again.
      await startPreview(await callPermissions.check());
      if (room.getState().localMedia.hasMicrophone) {
        room.join(roomName, token);
      } else {
        room.leave();
      }
    },
  });
  return { join: mutate, isJoining: isPending, failureReason: error && getFailureReason(error) };
}
