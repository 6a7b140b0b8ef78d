export default function stopServer() {
  globalThis.previewServer.stop();
}
