import { normalizeText } from '../search/normalizeText';

const MIXED_BREED = 'Croisé';

/** The suggested breeds, under the portrait that resembles them most. */
const BREEDS_BY_PORTRAIT = {
  beagle: [
    'Basset hound',
    'Beagle',
    'Braque allemand',
    'Braque de Weimar',
    'Braque hongrois',
    'Chien courant suisse',
    'Pointer',
    'Rhodesian ridgeback',
  ],
  bernese: [
    'Bouvier appenzellois',
    'Bouvier bernois',
    'Bouvier de l’Entlebuch',
    'Grand bouvier suisse',
    'Hovawart',
    'Leonberg',
    'Rottweiler',
    'Saint-bernard',
    'Terre-neuve',
  ],
  bichon: [
    'Bichon frisé',
    'Bichon havanais',
    'Bichon maltais',
    'Coton de Tuléar',
    'Lhassa apso',
    'Pékinois',
    'Shih tzu',
    'Westie',
  ],
  bulldog: [
    'American bully',
    'American Staffordshire terrier',
    'Boerbull',
    'Boston terrier',
    'Bouledogue français',
    'Boxer',
    'Bulldog anglais',
    'Bullmastiff',
    'Cane corso',
    'Carlin',
    'Dogue argentin',
    'Dogue de Bordeaux',
    'Fila brasileiro',
    'Mastiff',
    'Mâtin espagnol',
    'Mâtin napolitain',
    'Pitbull',
    'Presa canario',
    'Shar-peï',
    'Staffordshire bull terrier',
    'Tosa',
  ],
  chihuahua: ['Chihuahua', 'Épagneul papillon', 'Pinscher nain', 'Podenco', 'Yorkshire terrier'],
  collie: ['Berger australien', 'Berger des Pyrénées', 'Berger des Shetland', 'Border collie', 'Colley'],
  dachshund: ['Teckel'],
  dalmatian: ['Dalmatien', 'Dogue allemand'],
  golden: ['Golden retriever', 'Montagne des Pyrénées', 'Retriever de la Nouvelle-Écosse'],
  husky: ['Chien-loup tchécoslovaque', 'Husky sibérien', 'Malamute d’Alaska', 'Samoyède'],
  labrador: ['Flat-coated retriever', 'Labrador'],
  mixed: ['Galgo', 'Griffon', 'Lévrier', 'Whippet'],
  poodle: [
    'Barbet',
    'Caniche',
    'Chien d’eau portugais',
    'Cockapoo',
    'Goldendoodle',
    'Labradoodle',
    'Lagotto romagnolo',
  ],
  shepherd: [
    'Beauceron',
    'Berger allemand',
    'Berger belge malinois',
    'Berger blanc suisse',
    'Berger hollandais',
    'Dobermann',
  ],
  shiba: [
    'Akita inu',
    'Basenji',
    'Chow-chow',
    'Eurasier',
    'Shiba inu',
    'Spitz allemand',
    'Spitz nain',
    'Thaï ridgeback',
    'Welsh corgi',
  ],
  spaniel: [
    'Cavalier King Charles',
    'Cocker anglais',
    'Épagneul breton',
    'Setter anglais',
    'Setter irlandais',
    'Springer anglais',
  ],
  terrier: [
    'Airedale terrier',
    'Border terrier',
    'Bull terrier',
    'Cairn terrier',
    'Fox-terrier',
    'Jack Russell',
    'Schnauzer',
  ],
};

export type PortraitName = keyof typeof BREEDS_BY_PORTRAIT;

/** The 15 breeds of article 17 of Geneva's dog regulation, with their usual spellings. Crosses are banned too. */
const BANNED_BREED_PATTERN =
  /\b(am'? ?staff|american staff(ordshire)?|staffordshire (terrier )?americain|boer ?b(ull|oel)|(bull ?)?mastiff|cane corso|dog(ue|o) argentino?|dogue de bordeaux|fila brasileiro|matin (espagnol|napolitain|de naples)|pit ?bull|presa canario|rott?weiler|thai ridgeback|tosa)s?\b/;

function splitWords(text: string): string[] {
  return normalizeText(text).split(/[ '-]/);
}

const BREEDS = (Object.keys(BREEDS_BY_PORTRAIT) as PortraitName[])
  .flatMap((portrait) =>
    BREEDS_BY_PORTRAIT[portrait].map((name) => ({ name, portrait, words: splitWords(name) })),
  )
  .sort((first, second) => (first.words.join(' ') < second.words.join(' ') ? -1 : 1));

/** Returns the breeds in which every word of `query` starts a word, with the mixed breed first. */
export function searchBreeds(query: string): string[] {
  const queryWords = splitWords(query);
  return [{ name: MIXED_BREED, words: splitWords(MIXED_BREED) }, ...BREEDS]
    .filter(({ words }) => queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))))
    .map(({ name }) => name);
}

/** Returns the portrait of the listed breed that shares most words with `breed`, which may be free text. */
export function getPortraitName(breed: string): PortraitName {
  const breedWords = splitWords(breed).filter((word) => word.length > 3 && word !== 'chien');
  let best: { portrait: PortraitName; similarity: number } = { portrait: 'mixed', similarity: 0 };
  for (const { portrait, words } of BREEDS) {
    const sharedCount = words.filter((word) => breedWords.includes(word)).length;
    // The fraction breaks ties in favour of the breed that has no other word.
    const similarity = sharedCount + sharedCount / words.length;
    if (similarity > best.similarity) {
      best = { portrait, similarity };
    }
  }
  return best.portrait;
}

export function isBannedBreed(breed: string): boolean {
  return BANNED_BREED_PATTERN.test(normalizeText(breed).replaceAll('-', ' '));
}
