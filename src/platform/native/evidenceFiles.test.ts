import { openEvidenceFiles } from './evidenceFiles';
import { contentByUri, directoryUris, File, Paths } from './testing/fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fileSystemMock'));

beforeEach(() => {
  contentByUri.clear();
  directoryUris.clear();
  Paths.document = 'file:///documents';
});

it("moves a photo from the cache to the user's own directory", async () => {
  contentByUri.set('file:///cache/photo.jpg', 'jpeg');
  await openEvidenceFiles('ana').importPhoto('file:///cache/photo.jpg', 'p1.jpg');
  expect([...contentByUri]).toEqual([['file:///documents/evidence/ana/p1.jpg', 'jpeg']]);
  expect(await openEvidenceFiles('luis').hasFile('p1.jpg')).toBe(false);
});

it('overwrites, reads and deletes a file, and ignores a second deletion', async () => {
  const files = openEvidenceFiles('ana');
  await files.writeFile('s1.json', 'first');
  await files.writeFile('s1.json', 'second');
  expect(await files.readText('s1.json')).toBe('second');
  await files.deleteFile('s1.json');
  await files.deleteFile('s1.json');
  expect(contentByUri.size).toBe(0);
});

it('writes and reads bytes as base64, also when the directory is missing', async () => {
  const files = openEvidenceFiles('ana');
  await files.writeBase64('p1.jpg', '/9j/');
  expect([...contentByUri.get('file:///documents/evidence/ana/p1.jpg')]).toEqual([255, 216, 255]);
  expect(await files.readBase64('p1.jpg')).toBe('/9j/');
});

it('copies a photo over the remains of an interrupted copy', async () => {
  const files = openEvidenceFiles('ana');
  await files.writeFile('p1.jpg', 'jpeg');
  await files.writeFile('p2.jpg', 'jp');
  await files.copyFile('p1.jpg', 'p2.jpg');
  expect([await files.readText('p1.jpg'), await files.readText('p2.jpg')]).toEqual([
    'jpeg',
    'jpeg',
  ]);
});

it('keeps the previous content when the disk fills during a write', async () => {
  const files = openEvidenceFiles('ana');
  await files.writeFile('s1.json', 'complete');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    contentByUri.set(this.uri, 'trunc');
    throw new Error('ENOSPC');
  });
  await expect(files.writeFile('s1.json', 'truncated')).rejects.toThrow('ENOSPC');
  expect(await files.readText('s1.json')).toBe('complete');
});

it('uploads a queued photo after the document directory has moved', async () => {
  Paths.document = 'file:///updated';
  const uri = 'file:///updated/evidence/ana/p1.jpg';
  contentByUri.set(uri, 'jpeg');
  const formData = { append: jest.fn() };
  await openEvidenceFiles('ana').appendToFormData(formData, 'file', 'p1.jpg');
  expect(formData.append).toHaveBeenCalledWith('file', { uri, name: 'p1.jpg', type: 'image/jpeg' });
});

it('refuses to upload a missing file', async () => {
  const upload = openEvidenceFiles('ana').appendToFormData(new FormData(), 'file', 'p1.jpg');
  await expect(upload).rejects.toThrow('Evidence file not found: path=p1.jpg');
});
