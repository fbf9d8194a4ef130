import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(Infinity);

function addEventListener(type: string, listener: () => void) {
  emitter.on(type, listener);
  return { remove: () => emitter.off(type, listener) };
}

jest.mocked(AppState.addEventListener).mockImplementation(addEventListener);
jest.mocked(Linking.addEventListener).mockImplementation(addEventListener);

export function setAppState(appState: AppStateStatus) {
  return act(async () => void emitter.emit('change', appState));
}

/** Delivers a deep link to the running app. */
export function openLink(url: string) {
  return act(async () => void emitter.emit('url', { url }));
}
