import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './fileSharing';
import { contentByUri } from './testing/fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { fileName: 'a.csv', mimeType: 'text/csv', content: 'a,b', dialogTitle: 'Export' };

it('shares a cached file, and keeps it until the next start', async () => {
  await createFileSharing().shareFile(csvFile);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/a.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'Export',
  });
  expect(contentByUri.get('file:///cache/exports/a.csv')).toBe('a,b');

  createFileSharing();
  expect(contentByUri.size).toBe(0);
});

it('keeps a file name with path separators inside the export directory', async () => {
  await createFileSharing().shareFile({ ...csvFile, fileName: '../S001/7.csv' });
  expect([...contentByUri.keys()]).toEqual(['file:///cache/exports/.._S001_7.csv']);
});
