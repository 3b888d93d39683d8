import { startPreviewServer, type PreviewServer } from '../../dev/automation/preview-server';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Builds the preview once for all browser tests, unless PREVIEW_URL names a running one. */
export default async function setUpPreview(): Promise<void> {
  if (process.env.PREVIEW_URL) return;
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
