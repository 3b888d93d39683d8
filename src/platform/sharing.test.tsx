import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharing } from './sharing';

const mockContents = new Map<string, string | undefined>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      write: (content: string) => mockContents.set(uri, content),
      async move(destination: { uri: string }, options?: { overwrite: boolean }) {
        if (mockContents.has(destination.uri) && !options?.overwrite) {
          throw new Error('Destination already exists');
        }
        mockContents.set(destination.uri, mockContents.get(uri));
        mockContents.delete(uri);
      },
    };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockContents.clear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    mockContents.set('file:///cache/Print/1.pdf', `PDF of ${options?.html}`);
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createSharing().shareText('Authorization needed');

  expect(share).toHaveBeenCalledWith({ message: 'Authorization needed' });
});

it('shares a file under its name and type', async () => {
  await createSharing().shareFile({ name: 'track.csv', mimeType: 'text/csv', content: 'a,b' });

  expect(mockContents.get('file:///cache/track.csv')).toBe('a,b');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/track.csv', { mimeType: 'text/csv' });
});

it('shares a printed document under its name', async () => {
  await createSharing().sharePdf({ name: 'report.pdf', html: 'first' });

  expect([...mockContents]).toEqual([['file:///cache/report.pdf', 'PDF of first']]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', {
    mimeType: 'application/pdf',
  });
});

it('replaces an earlier document of the same name', async () => {
  await createSharing().sharePdf({ name: 'report.pdf', html: 'first' });

  await createSharing().sharePdf({ name: 'report.pdf', html: 'second' });

  expect(mockContents.get('file:///cache/report.pdf')).toBe('PDF of second');
});

it('shares nothing when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Printing failed'));

  await expect(createSharing().sharePdf({ name: 'report.pdf', html: '' })).rejects.toThrow();

  expect(shareAsync).not.toHaveBeenCalled();
});
