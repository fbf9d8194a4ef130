import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { LOOPBACK_HOST, SUITE_PORTS, type FirebasePorts } from './suites';

/** `offline` resets every connection. `stalled` keeps connections open and delivers nothing. */
export type NetworkState = 'online' | 'offline' | 'stalled';

export interface EmulatorProxy {
  ports: FirebasePorts;
  setState(state: NetworkState): void;
  close(): void;
}

/** Starts a TCP proxy to the test emulators, through which one test device loses its network and no other does. */
export async function startEmulatorProxy(): Promise<EmulatorProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let state: NetworkState = 'online';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (chunk: Buffer) => {
      if (state === 'online') destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (state !== 'stalled') destination.end();
    });
  }

  async function listenFor(emulatorPort: number): Promise<number> {
    const server = createServer((client) => {
      if (state === 'offline') {
        client.resetAndDestroy();
        return;
      }
      const emulator = connect(emulatorPort, LOOPBACK_HOST);
      forwardData(client, emulator);
      forwardData(emulator, client);
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  function destroySockets(): void {
    for (const socket of sockets) socket.destroy();
  }

  const { auth, firestore, functions } = SUITE_PORTS.test;
  return {
    ports: {
      auth: await listenFor(auth),
      firestore: await listenFor(firestore),
      functions: await listenFor(functions),
    },
    setState(nextState) {
      // A stalled connection has lost bytes, so it cannot resume.
      if (nextState === 'offline' || state === 'stalled') destroySockets();
      state = nextState;
    },
    close() {
      destroySockets();
      for (const server of servers) server.close();
    },
  };
}
