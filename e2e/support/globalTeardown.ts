export default async function stopSharedMetroServer() {
  await globalThis.metroServer.close();
}
