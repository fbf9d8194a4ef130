import { SECOND_MS } from '@rolelight/domain';
import type { PanelAction } from '../../panel/types';
import { createFakeCall } from './fake/createFakeRoomServices';

/** The fake that the dev entry hands to the app and the dev panel controls. */
export const devFakeCall = createFakeCall();

let restoreTimer: ReturnType<typeof setTimeout> | undefined;

function dropConnection(durationSeconds: number): void {
  clearTimeout(restoreTimer);
  devFakeCall.network.setAvailable(false);
  restoreTimer = setTimeout(() => devFakeCall.network.setAvailable(true), durationSeconds * SECOND_MS);
}

function toggleWeakConnection(): void {
  devFakeCall.network.isWeak = !devFakeCall.network.isWeak;
}

export const roomPanelActions: PanelAction[] = [
  { label: 'Drop the call for 20 s', run: () => dropConnection(20) },
  { label: 'Drop the call for 70 s', run: () => dropConnection(70) },
  { label: 'Toggle weak connection', run: toggleWeakConnection },
];
