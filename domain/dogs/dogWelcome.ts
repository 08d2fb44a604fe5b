import { type DogPolicy, isSizeAccepted } from '../places/place';
import type { DogSize } from './dogSize';

/** Returns how a venue receives a dog of `size`, or null when its policy does not say that it takes dogs. */
export function getDogWelcome(
  policy: DogPolicy | null,
  size: DogSize,
): 'inside' | 'terrace' | 'tooLarge' | null {
  if (policy === null || (!policy.inside && !policy.terraceOnly)) {
    return null;
  }
  if (!isSizeAccepted(policy, size)) {
    return 'tooLarge';
  }
  return policy.terraceOnly ? 'terrace' : 'inside';
}
