import { openDatabaseAsync } from 'expo-sqlite';

import { openDictionaryAsset } from './expo-dictionary-asset';

jest.mock('@/assets/dictionary.db', () => 1);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///var/Wordlark.app/assets/dictionary.db' }),
    }),
  },
}));

it('opens the dictionary in the app bundle, without reading it into memory', async () => {
  await openDictionaryAsset();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'dictionary.db',
    {},
    'file:///var/Wordlark.app/assets',
  );
});
