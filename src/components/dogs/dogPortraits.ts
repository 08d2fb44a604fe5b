import beagleWide from '@assets/illustrations/dog-beagle-wide.webp';
import beagle from '@assets/illustrations/dog-beagle.webp';
import berneseWide from '@assets/illustrations/dog-bernese-wide.webp';
import bernese from '@assets/illustrations/dog-bernese.webp';
import bichonWide from '@assets/illustrations/dog-bichon-wide.webp';
import bichon from '@assets/illustrations/dog-bichon.webp';
import bulldogWide from '@assets/illustrations/dog-bulldog-wide.webp';
import bulldog from '@assets/illustrations/dog-bulldog.webp';
import chihuahuaWide from '@assets/illustrations/dog-chihuahua-wide.webp';
import chihuahua from '@assets/illustrations/dog-chihuahua.webp';
import collieWide from '@assets/illustrations/dog-collie-wide.webp';
import collie from '@assets/illustrations/dog-collie.webp';
import dachshundWide from '@assets/illustrations/dog-dachshund-wide.webp';
import dachshund from '@assets/illustrations/dog-dachshund.webp';
import dalmatianWide from '@assets/illustrations/dog-dalmatian-wide.webp';
import dalmatian from '@assets/illustrations/dog-dalmatian.webp';
import goldenWide from '@assets/illustrations/dog-golden-wide.webp';
import golden from '@assets/illustrations/dog-golden.webp';
import huskyWide from '@assets/illustrations/dog-husky-wide.webp';
import husky from '@assets/illustrations/dog-husky.webp';
import labradorWide from '@assets/illustrations/dog-labrador-wide.webp';
import labrador from '@assets/illustrations/dog-labrador.webp';
import mixedWide from '@assets/illustrations/dog-mixed-wide.webp';
import mixed from '@assets/illustrations/dog-mixed.webp';
import poodleWide from '@assets/illustrations/dog-poodle-wide.webp';
import poodle from '@assets/illustrations/dog-poodle.webp';
import shepherdWide from '@assets/illustrations/dog-shepherd-wide.webp';
import shepherd from '@assets/illustrations/dog-shepherd.webp';
import shibaWide from '@assets/illustrations/dog-shiba-wide.webp';
import shiba from '@assets/illustrations/dog-shiba.webp';
import spanielWide from '@assets/illustrations/dog-spaniel-wide.webp';
import spaniel from '@assets/illustrations/dog-spaniel.webp';
import terrierWide from '@assets/illustrations/dog-terrier-wide.webp';
import terrier from '@assets/illustrations/dog-terrier.webp';
import { getPortraitName, type PortraitName } from '@domain/dogs/breeds';

interface Portrait {
  square: number;
  wide: number;
}

const PORTRAITS: Record<PortraitName, Portrait> = {
  beagle: { square: beagle, wide: beagleWide },
  bernese: { square: bernese, wide: berneseWide },
  bichon: { square: bichon, wide: bichonWide },
  bulldog: { square: bulldog, wide: bulldogWide },
  chihuahua: { square: chihuahua, wide: chihuahuaWide },
  collie: { square: collie, wide: collieWide },
  dachshund: { square: dachshund, wide: dachshundWide },
  dalmatian: { square: dalmatian, wide: dalmatianWide },
  golden: { square: golden, wide: goldenWide },
  husky: { square: husky, wide: huskyWide },
  labrador: { square: labrador, wide: labradorWide },
  mixed: { square: mixed, wide: mixedWide },
  poodle: { square: poodle, wide: poodleWide },
  shepherd: { square: shepherd, wide: shepherdWide },
  shiba: { square: shiba, wide: shibaWide },
  spaniel: { square: spaniel, wide: spanielWide },
  terrier: { square: terrier, wide: terrierWide },
};

export function getPortrait(breed: string): Portrait {
  return PORTRAITS[getPortraitName(breed)];
}
