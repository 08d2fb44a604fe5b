import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

/** The library needs no permission: the system's picker hands over only the chosen photo. */
export async function pickPhoto(
  source: PhotoSource,
  isSquare: boolean,
): Promise<{ uri: string } | 'cancelled' | 'cameraDenied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'cameraDenied';
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] });
  return assets?.[0] ?? 'cancelled';
}

/** Returns, once, the uri of a photo that was picked while Android had destroyed the app's activity. */
export async function recoverPhotoUri(): Promise<string | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
