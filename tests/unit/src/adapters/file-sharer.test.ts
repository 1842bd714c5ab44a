import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharer } from '@/adapters/file-sharer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('writes the text to the cache and shares that file', async () => {
  const write = jest.fn();
  File.mockImplementation((directory, name) => ({
    uri: `${directory}/${name}`,
    create() {},
    write,
  }));

  await fileSharer.shareFile({ name: 'counts.csv', mimeType: 'text/csv', text: 'date' });

  expect(write).toHaveBeenCalledWith('date');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/counts.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'counts.csv',
  });
});
