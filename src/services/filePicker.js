import { File } from 'expo-file-system';

/** Resolves to `{ name, size, readText() }`, with `size` in bytes, or to null when dismissed. */
export async function pickFile() {
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return canceled ? null : { name: file.name, size: file.size, readText: () => file.text() };
}
