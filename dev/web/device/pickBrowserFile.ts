import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/services/device/pickFile';

function readBase64(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** expo-file-system does not run in a browser. */
export async function pickBrowserFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { fileName: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) } : null;
}
