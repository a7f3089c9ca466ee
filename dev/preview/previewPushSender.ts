import type { ServerResponse } from 'node:http';
import type {
  PushNotification,
  PushSender,
  SendResult,
} from '../../server/src/push/pushSender';

/** Stands in for APNs and FCM: delivers to open previews as server-sent events. */
export class PreviewPushSender implements PushSender {
  private readonly pushTokensByStream = new Map<ServerResponse, string>();

  addStream(pushToken: string, stream: ServerResponse): void {
    this.pushTokensByStream.set(stream, pushToken);
    stream.on('close', () => this.pushTokensByStream.delete(stream));
    stream.writeHead(200, { 'content-type': 'text/event-stream' });
    stream.flushHeaders();
  }

  async sendNotification(
    { data }: PushNotification,
    pushTokens: string[],
  ): Promise<SendResult[]> {
    for (const [stream, pushToken] of this.pushTokensByStream) {
      if (pushTokens.includes(pushToken)) {
        stream.write(`data: ${JSON.stringify(data)}\n\n`);
      }
    }
    return pushTokens.map(() => ({ status: 'accepted' }));
  }

  async close(): Promise<void> {
    for (const stream of this.pushTokensByStream.keys()) {
      stream.end();
    }
  }
}
