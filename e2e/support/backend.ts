import { DEV_INGEST_TOKEN } from '../../dev/credentials';
import { PreviewPushSender } from '../../dev/preview/previewPushSender';
import { createPreviewServer } from '../../dev/preview/previewServer';
import type { ReceiverLineFields } from '../../dev/receiver/formatReceiverLine';
import { postMessages } from '../../dev/server/postMessages';
import { systemClock, type Clock } from '../../server/src/clock';
import { loadConfig } from '../../server/src/config';
import { createLogger } from '../../server/src/logger';
import type { PushSender } from '../../server/src/push/pushSender';
import { startServer } from '../../server/src/startServer';
import { createTemporaryDatabase } from '../../server/test/temporaryDatabase';

/** Without `time`, a message is from now. */
export type Message = Omit<ReceiverLineFields, 'time'> & { time?: Date };

interface BackendOptions {
  metroUrl: string;
  clock?: Clock;
  /** Replaces the sender that delivers to the preview. */
  pushSender?: PushSender;
}

export interface Backend {
  appUrl: string;
  databaseUrl: string;
  postMessages(messages: Message[]): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server on a temporary database, with a preview before it. */
export async function startBackend({
  metroUrl,
  clock = systemClock,
  pushSender,
}: BackendOptions): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const previewPushSender = new PreviewPushSender();
  const apiServer = await startServer({
    config: loadConfig({
      DATABASE_URL: database.url,
      INGEST_TOKEN: DEV_INGEST_TOKEN,
      PORT: '0',
    }),
    pushSenders: { android: pushSender ?? previewPushSender },
    logger: createLogger('error'),
    clock,
  }).catch(async error => {
    await database.drop();
    throw error;
  });
  const previewServer = createPreviewServer({
    apiUrl: apiServer.url,
    metroUrl,
    pushSender: previewPushSender,
  });
  const previewUrl = await previewServer.listen({ host: '127.0.0.1', port: 0 });

  return {
    appUrl: `${previewUrl}/app`,
    databaseUrl: database.url,
    postMessages: messages =>
      postMessages(
        apiServer.url,
        messages.map(message => ({ time: clock.getCurrentDate(), ...message })),
      ),
    async close() {
      await previewServer.close();
      await apiServer.close();
      await database.drop();
    },
  };
}
