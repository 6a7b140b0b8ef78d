import { startPreviewServer } from '../../scripts/browser/preview-server';

export default async function startServer() {
  globalThis.previewServer = await startPreviewServer('development');
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
