import {mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {CachesDirectoryPath, DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {NativeFileSystem} from '../NativeFileSystem';

// The library on a temporary directory, with the stricter behaviour of the two platforms.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  const root = fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/files-`);
  return {
    DocumentDirectoryPath: `${root}/documents`,
    CachesDirectoryPath: `${root}/caches`,
    mkdir: jest.fn(async path => fs.mkdirSync(path, {recursive: true})),
    exists: async path => fs.existsSync(path),
    unlink: async path => fs.rmSync(path, {recursive: true}),
    readdir: async path => fs.readdirSync(path),
    stat: async path => fs.statSync(path),
    getFSInfo: async () => ({freeSpace: 5e9, totalSpace: 64e9}),
    read: async (path, length, position, encoding = 'utf8') =>
      fs.readFileSync(path).toString(encoding, position, position + length),
    appendFile: async (path, data, encoding = 'utf8') => fs.appendFileSync(path, data, encoding),
    copyFile: async (from, into) => fs.copyFileSync(from, into, fs.constants.COPYFILE_EXCL),
    async moveFile(from, into) {
      fs.linkSync(from, into);
      fs.unlinkSync(from);
    },
  };
});

const files = new NativeFileSystem();
const appendText = (fileName, text) => files.appendBase64(fileName, btoa(text));
const readText = fileName => readFileSync(files.getAbsolutePath(fileName), 'utf8');

beforeEach(() => files.removeAll());
afterAll(() => rmSync(DocumentDirectoryPath.replace(/documents$/, ''), {recursive: true}));

it('excludes the video directory from backup at each launch', async () => {
  jest.mocked(mkdir).mockClear();
  await files.prepare();
  expect(mkdir).toHaveBeenCalledWith(`${DocumentDirectoryPath}/video`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('reads a range of what was appended', async () => {
  await appendText('a.mp4', 'abcd');
  await appendText('a.mp4', 'efg');
  expect(await files.getSize('a.mp4')).toBe(7);
  expect(atob(await files.readBase64('a.mp4', 2, 4))).toBe('cdef');
});

it('renames onto an existing file', async () => {
  await appendText('new', 'new');
  await appendText('old', 'old');
  await files.rename('new', 'old');
  expect(await files.listFileNames()).toEqual(['old']);
  expect(readText('old')).toBe('new');
});

it('resolves when the file to remove is missing', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

it('reports the free space', async () => {
  expect(await files.getFreeBytes()).toBe(5e9);
});

it('shares the same file twice from the cache directory', async () => {
  await appendText('a.mp4', 'video');
  await files.copyForSharing('a.mp4', 'shared.mp4');
  const sharedPath = await files.copyForSharing('a.mp4', 'shared.mp4');
  expect(sharedPath.startsWith(CachesDirectoryPath)).toBe(true);
  expect(readFileSync(sharedPath, 'utf8')).toBe('video');
});

it('removes all videos and shared copies, and no file of another library', async () => {
  mkdirSync(`${DocumentDirectoryPath}/mmkv`);
  writeFileSync(`${DocumentDirectoryPath}/mmkv/default`, 'records');
  await appendText('a.mp4', 'video');
  await files.copyForSharing('a.mp4', 'shared.mp4');
  await files.removeAll();
  expect(await files.listFileNames()).toEqual([]);
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  expect(readdirSync(`${DocumentDirectoryPath}/mmkv`)).toEqual(['default']);
});
