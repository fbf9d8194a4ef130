import { SECOND_MS, type IceConfiguration } from '@rolelight/domain';
import { createHmac } from 'node:crypto';
import type { TurnSettings } from './turnSettings';

/** Signs credentials in the "TURN REST API" format, which coturn verifies under `use-auth-secret`. */
export function createIceConfiguration(settings: TurnSettings, sessionId: string, expiresAt: number): IceConfiguration {
  // The username travels in clear text and is logged by the TURN server, so it holds no uid.
  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${sessionId}`;
  const credential = createHmac('sha1', settings.secret).update(username).digest('base64');
  return {
    iceServers: [{ urls: settings.urls, username, credential }],
    iceTransportPolicy: settings.isRelayOnly ? 'relay' : 'all',
  };
}
