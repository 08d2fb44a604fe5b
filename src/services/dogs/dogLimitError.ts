export class DogLimitError extends Error {
  override name = 'DogLimitError';
}
