import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

import type { PublicDog } from '@domain/dogs/dog';

import { useServices } from '@/hooks/app/useServices';
import { getPhotoUrl } from '@/services/backend/backend';
import { motion } from '@/theme/theme';

import { getPortrait } from './dogPortraits';

export type PicturedDog = Pick<PublicDog, 'breed' | 'photoUrl'>;

interface DogPictureProps {
  dog: PicturedDog;
  shape?: 'square' | 'wide';
  style: StyleProp<ImageStyle>;
}

/** The dog's photo. The portrait of its breed shows without one, and while it is loading or unreachable. */
export function DogPicture({ dog, shape = 'square', style }: DogPictureProps): ReactNode {
  const { backend } = useServices();
  const portrait = getPortrait(dog.breed)[shape];
  return dog.photoUrl === null ? (
    <Image source={portrait} accessibilityLabel="" style={style} />
  ) : (
    <Image
      key={dog.photoUrl}
      source={getPhotoUrl(backend, dog.photoUrl)}
      placeholder={portrait}
      placeholderContentFit="cover"
      transition={motion.fastMs}
      accessibilityLabel=""
      style={style}
    />
  );
}
