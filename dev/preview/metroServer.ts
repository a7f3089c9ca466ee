import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  loadConfig,
  mergeConfig,
  runServer,
  Terminal,
  TerminalReporter,
  type MetroConfig,
  type Reporter,
} from 'metro';
import { PROJECT_ROOT } from '../../scripts/projectFiles';

/** Equals the script address in public/app.html. */
const APP_BUNDLE_PATH = '/dev/preview/app/index.bundle?platform=web';

const WEB_RENDERER_MODULES: Record<string, string> = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

const WEB_CONFIG: MetroConfig = {
  server: { port: 0 },
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
        },
        WEB_RENDERER_MODULES[moduleName] ?? moduleName,
        platform,
      ),
  },
};

export interface MetroServer {
  url: string;
  /** Builds the app's bundle ahead of the first page load. */
  buildApp(): Promise<void>;
  close(): Promise<void>;
}

/** Prints bundling progress and errors, without Metro's banner. */
function createProgressReporter(): Reporter {
  const reporter = new TerminalReporter(new Terminal(process.stdout));
  return {
    update(event) {
      if (/^(bundle|bundling)_/.test(event.type)) {
        reporter.update(event);
      }
    },
  };
}

/** Starts Metro for platform web, on the configuration of the phone build. */
export async function startMetroServer(options: {
  watch: boolean;
}): Promise<MetroServer> {
  const config = mergeConfig(
    await loadConfig({ cwd: PROJECT_ROOT }),
    WEB_CONFIG,
    { reporter: createProgressReporter() },
  );
  const metroEvents = new EventEmitter();
  const { httpServer } = await runServer(config, {
    host: '127.0.0.1',
    watch: options.watch,
    // Follows the HTTP server's close event, once the workers have stopped.
    onClose: () => metroEvents.emit('close'),
  });
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  return {
    url,
    async buildApp() {
      const response = await fetch(url + APP_BUNDLE_PATH, { method: 'HEAD' });
      if (!response.ok) {
        throw new Error('The preview does not bundle. Fix the error above.');
      }
    },
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(metroEvents, 'close');
    },
  };
}
