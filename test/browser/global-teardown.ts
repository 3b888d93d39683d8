export default async function tearDownPreview(): Promise<void> {
  await globalThis.previewServer?.close();
}
