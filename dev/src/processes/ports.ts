import { once } from 'node:events';
import { connect } from 'node:net';
import { LOOPBACK_HOST } from '../emulators/suites';

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [serverName, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) throw new Error(`Port ${port} (${serverName}) is in use by another process.`);
  }
}
