import type { SharedFile, Sharing } from '../../../src/services/sharing';
import { dialogs } from './dialogs';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Copies text and downloads files. A page cannot write a PDF, so it downloads the HTML. */
export const sharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    dialogs.showToast('Copied. A phone opens its share sheet.', 'success');
  },
  shareFile: downloadFile,
  sharePdf: ({ name, html }) =>
    downloadFile({ name: `${name}.html`, mimeType: 'text/html', content: html }),
};
