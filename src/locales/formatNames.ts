import { translate } from './translate';

/** "Rio, Plume et Nala". Hermes has no `Intl.ListFormat`. */
export function formatNames(names: readonly string[]): string {
  const last = names.at(-1) ?? '';
  return names.length < 2
    ? last
    : translate('friends.nameList', { first: names.slice(0, -1).join(', '), last });
}

/** "avec Rio et Plume", or undefined without a dog. */
export function formatDogNames(dogs: readonly { name: string }[]): string | undefined {
  return dogs.length === 0
    ? undefined
    : translate('friends.withDogs', { names: formatNames(dogs.map(({ name }) => name)) });
}
