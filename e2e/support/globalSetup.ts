import { startMetroServer } from '../../dev/preview/metroServer';

/** Bundles the preview once for all test files. */
export default async function startSharedMetroServer() {
  globalThis.metroServer = await startMetroServer({ watch: false });
  process.env.METRO_URL = globalThis.metroServer.url;
  await globalThis.metroServer.buildApp();
}
