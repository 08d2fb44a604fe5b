import { type ReactNode, useState } from 'react';

import type { Place } from '@domain/places/place';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { requireAccount } from '@/hooks/account/requireAccount';

import { RatingSheet } from './RatingSheet';

/** Opens the rating sheet of `place`, after sign-in for a guest. */
export function RateButton({
  place,
  ...buttonProps
}: { place: Place } & Omit<ButtonProps, 'onPress'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => requireAccount(() => setIsOpen(true))} />
      {isOpen && <RatingSheet place={place} onClose={() => setIsOpen(false)} />}
    </>
  );
}
