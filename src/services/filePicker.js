import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { resetTransferDirectory } from './transferDirectory.js';

/**
 * Resolves to `{ name, size, readText() }`, with `size` in bytes, or to null when dismissed.
 * `name` is null on Android, where the library reports only a document id such as "msf:1042".
 */
export async function pickFile() {
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (canceled) return null;

  // iOS returns a copy, which the app must delete. Android returns the user's own document.
  const isCopy = Platform.OS === 'ios';
  if (isCopy) await file.move(resetTransferDirectory());
  return { name: isCopy ? file.name : null, size: file.size, readText: () => file.text() };
}
