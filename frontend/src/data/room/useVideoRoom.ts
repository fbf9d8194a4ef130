import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { CallDevices, VideoRoom, VideoRoomState } from '../../services/room/types';

export interface RoomHandle {
  room: VideoRoom;
  state: VideoRoomState;
  /** Does nothing once the screen has been left, so a late permission answer cannot open the camera. */
  startPreview(devices: CallDevices): Promise<void>;
}

/** A room that holds the camera and microphone only while its screen has focus. */
export function useVideoRoom(): RoomHandle {
  const { createVideoRoom } = useServices();
  const [room] = useState(createVideoRoom);
  const state = useSyncExternalStore(room.subscribe, room.getState);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        room.leave();
      };
    }, [room]),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      room.setForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, [room]);

  const startPreview = useCallback(
    async (devices: CallDevices) => {
      if (isFocusedRef.current) await room.startPreview(devices);
    },
    [room],
  );

  return { room, state, startPreview };
}
