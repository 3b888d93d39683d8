import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services/sharing';

/** In points. Only iOS reads them; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS = { left: 36, top: 36, right: 36, bottom: 36 };

/** Files stay in the cache, because an Android app can read one after the sheet has closed. */
export function createSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
    },

    async shareFile({ name, mimeType, content }) {
      const file = new File(Paths.cache, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
      // The printed file has a random name, which the recipient would see.
      const file = new File(Paths.cache, name);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },
  };
}
