import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import type { Server } from 'node:tls';
import type { PushData } from '@torenwacht/common/pushData';
import { MOCK_HOST } from './mockCredentials';

export const MAX_PAYLOAD_BYTES = 4096;
export const MOCK_RETRY_AFTER_SECONDS = 2;

export type MockFault =
  | 'unregistered'
  | 'invalidToken'
  | 'throttled'
  | 'unavailable'
  /** Also refuses every later request that has the same credential. */
  | 'expiredCredential'
  | 'droppedConnection'
  /** Leaves this and every later request on the connection unanswered. */
  | 'stalledConnection';

export interface AcceptedPush {
  pushToken: string;
  data: PushData;
  headers: Record<string, unknown>;
  body: string;
}

export interface MockHandlers {
  onPush(push: AcceptedPush): void;
  /** Called for each valid request; a result of undefined accepts the push. */
  selectFault?(pushToken: string): MockFault | undefined;
}

export interface MockProvider {
  url: string;
  close(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<MockProvider> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, MOCK_HOST), 'listening');
  return {
    url: `https://${MOCK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
