import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './key-value-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads the value that an earlier instance stored', async () => {
  await createKeyValueStore().setItem('port', '4000');

  expect(await createKeyValueStore().getItem('port')).toBe('4000');
});

it('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(createKeyValueStore().setItem('port', '4000')).rejects.toThrow('disk full');
});
