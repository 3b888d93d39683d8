import type { PrintedDocument, SharedFile, Sharing } from '../../src/services/sharing';

interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  sharedPdfs: PrintedDocument[];
}

function createRecorder<Item>(items: Item[]): (item: Item) => Promise<void> {
  return (item) => {
    items.push(item);
    return Promise.resolve();
  };
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const sharedPdfs: PrintedDocument[] = [];
  return {
    shareText: createRecorder(sharedTexts),
    shareFile: createRecorder(sharedFiles),
    sharePdf: createRecorder(sharedPdfs),
    sharedTexts,
    sharedFiles,
    sharedPdfs,
  };
}
