import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { registerCleanup } from './cleanup';

const POSTGRES_PORT = 5432;

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Closes the open connections, and each new one until `reconnect`. */
  disconnect(): void;
  /** Keeps all connections open but forwards nothing until `reconnect`. */
  pause(): void;
  reconnect(): void;
}

/** Starts a loopback proxy through which the current test cuts connections. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'connected' | 'paused' | 'disconnected' = 'connected';

  const server = net.createServer({ noDelay: true }, client => {
    sockets.add(client);
    client.on('close', () => sockets.delete(client));
    client.on('error', () => client.destroy());
    if (state === 'disconnected') {
      client.destroy();
    } else if (state === 'connected') {
      const upstream = net.connect({
        host: target.hostname,
        port: Number(target.port || POSTGRES_PORT),
        noDelay: true,
      });
      pipeline(client, upstream, client, () => upstream.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function disconnectClients(): void {
    state = 'disconnected';
    sockets.forEach(socket => socket.destroy());
  }

  registerCleanup(() => {
    disconnectClients();
    return once(server.close(), 'close');
  });
  return {
    url: url.href.replace(/\/$/, ''),
    disconnect: disconnectClients,
    pause() {
      state = 'paused';
      sockets.forEach(socket => socket.unpipe());
    },
    reconnect() {
      if (state === 'paused') {
        disconnectClients();
      }
      state = 'connected';
    },
  };
}
