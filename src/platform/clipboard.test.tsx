import { setStringAsync } from 'expo-clipboard';

import { createClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

it('writes the text to the system clipboard', async () => {
  await createClipboard().copyText('37.49000, -122.18000');

  expect(setStringAsync).toHaveBeenCalledWith('37.49000, -122.18000');
});
