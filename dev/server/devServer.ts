import type { Logger } from 'pino';
import { startListening } from '../../server/src/http/listen';
import { startServer } from '../../server/src/startServer';
import { startMetroServer } from '../preview/metroServer';
import { addPanelRoutes } from '../preview/panelRoutes';
import { PreviewPushSender } from '../preview/previewPushSender';
import { createPreviewServer } from '../preview/previewServer';
import type { Dataset } from '../preview/protocol';
import type { ReceiverLineFields } from '../receiver/formatReceiverLine';
import type { DevConfig } from './devConfig';
import { postMessages } from './postMessages';
import { getNextSample } from './sampleTraffic';

export interface DevServer {
  apiUrl: string;
  previewUrl: string;
  sendMessages(messages: ReceiverLineFields[]): Promise<void>;
  sendSample(): Promise<void>;
  buildApp(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server, Metro and the preview in this process. */
export async function startDevServer(
  config: DevConfig,
  dataset: Dataset,
  logger: Logger,
): Promise<DevServer> {
  const pushSender = new PreviewPushSender();
  const apiServer = await startServer({
    config,
    pushSenders: { android: pushSender },
    logger,
  });
  const sendMessages = (messages: ReceiverLineFields[]): Promise<void> =>
    postMessages(apiServer.url, messages, config.INGEST_TOKEN);
  const sendSample = async (): Promise<void> =>
    sendMessages([await getNextSample(apiServer.url, new Date())]);

  const metroServer = await startMetroServer({ watch: true });
  const previewServer = createPreviewServer({
    apiUrl: apiServer.url,
    metroUrl: metroServer.url,
    pushSender,
  });
  addPanelRoutes(previewServer, { dataset, sendSample });
  const previewUrl = await startListening(previewServer, {
    name: 'Preview',
    host: config.HOST,
    port: config.PREVIEW_PORT,
    variableNames: 'PREVIEW_PORT',
  });

  return {
    apiUrl: apiServer.url,
    previewUrl,
    sendMessages,
    sendSample,
    buildApp: metroServer.buildApp,
    async close() {
      await previewServer.close();
      await Promise.all([metroServer.close(), apiServer.close()]);
    },
  };
}
