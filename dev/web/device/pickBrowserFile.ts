import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/services/device/pickFile';

async function readBase64(file: Blob): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** expo-file-system does not run in a browser. */
export async function pickBrowserFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { fileName: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) } : null;
}
