import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/**
 * Resolves when the share sheet closes, whether or not the user shared the file. The file stays in the
 * cache, because on Android the receiving app can read it after that.
 */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the file that `shareFile` wrote under `fileName`, if there is one. */
export function deleteSharedFile(fileName: string): void {
  const file = new File(Paths.cache, fileName);
  if (file.exists) {
    file.delete();
  }
}
