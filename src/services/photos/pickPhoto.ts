import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** The library needs no permission: the system's picker hands over only the chosen photo. */
export async function pickPhoto(
  source: PhotoSource,
  isSquare: boolean,
): Promise<PickedPhoto | 'cancelled' | 'cameraDenied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'cameraDenied';
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] });
  return assets?.[0] ?? 'cancelled';
}
