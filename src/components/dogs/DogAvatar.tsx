import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import guestAvatar from '@assets/illustrations/avatar-guest.webp';

import { DogPicture, type PicturedDog } from './DogPicture';

/** A round, decorative picture of `dog`, or the guest avatar without one. */
export function DogAvatar({ dog, size }: { dog: PicturedDog | undefined; size: number }): ReactNode {
  const style = { width: size, height: size, borderRadius: size / 2 };
  return dog ? (
    <DogPicture dog={dog} style={style} />
  ) : (
    <Image source={guestAvatar} accessibilityLabel="" style={style} />
  );
}
