import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { listCachedFileNames, resetNativeFileModules } from '../../test/nativeFileModules.js';
import { fileExporter } from './fileExporter.js';
import { pickFile } from './filePicker.js';

const PICKED_URI = Platform.select({
  ios: 'file:///mock/tmp/app-Inbox/My%20roster.ics',
  android: 'content://com.android.providers.downloads.documents/document/msf%3A1042',
});

beforeEach(() => {
  resetNativeFileModules();
  const file = new File(PICKED_URI);
  file.create({ intermediates: true, overwrite: true });
  file.write('Clínica');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
});

test('reports the size in bytes', async () => {
  expect((await pickFile()).size).toBe(8);
});

test('reads the text more than once', async () => {
  const { readText } = await pickFile();
  expect([await readText(), await readText()]).toEqual(['Clínica', 'Clínica']);
});

test('reports a file name, but not an Android document id', async () => {
  expect((await pickFile()).name).toBe(Platform.select({ ios: 'My roster.ics', android: null }));
});

test("removes the iOS copy from the inbox, and keeps the user's Android document", async () => {
  await pickFile();
  expect(new File(PICKED_URI).exists).toBe(Platform.OS === 'android');
});

test('leaves no copy after the cleanup at launch', async () => {
  await pickFile();
  fileExporter.deleteExportedFiles();
  expect(listCachedFileNames()).toEqual([]);
});

test('resolves to null when the picker is dismissed', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await pickFile()).toBeNull();
});
