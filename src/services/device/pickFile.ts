import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The content is read on demand, so that a caller can refuse a file by its size first. */
export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBase64: () => Promise<string>;
}

/** Resolves to null when the user cancels. It accepts every type: providers disagree on those of CSV and GeoJSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (asset === undefined) {
    return null;
  }
  const file = new File(asset.uri);
  return { fileName: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
}
