// The native modules under expo-file-system, expo-print and expo-sharing, as jest-expo mocks them.
// The libraries' JavaScript runs unchanged, on the in-memory file system of expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';
import { NativeModulesProxy } from 'expo-modules-core';

export const nativePrint = NativeModulesProxy.ExpoPrint;
export const nativeSharing = NativeModulesProxy.ExpoSharing;

/**
 * Empties the cache directory, and returns a list that gets a `{ name, mimeType, text }` for each
 * file that reaches the share sheet. The text of a printed file is its HTML.
 */
export function resetNativeFileModules() {
  const sharedFiles = [];
  for (const entry of Paths.cache.list()) entry.delete();

  nativePrint.printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', '0b9c6f1e-52d7-4c3a-9a55-3f0e8d1b7c24.pdf');
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  nativeSharing.shareAsync.mockReset().mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, mimeType, text: Buffer.from(file.bytesSync()).toString() });
  });
  return sharedFiles;
}

export function listCachedFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}
