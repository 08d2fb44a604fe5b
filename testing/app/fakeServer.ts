import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

const contentByCollection = new Map();
const handlersByName = new Map();
let isReachable = true;

export function resetFakeServer() {
  contentByCollection.clear();
  handlersByName.clear();
  isReachable = true;
}

export function setServerReachable(value) {
  isReachable = value;
}

/** Sets what the next refresh of each collection returns, as in `{ places: [buildPlace()] }`. */
export function setServerContent(content) {
  Object.entries(content).forEach(([name, records]) => contentByCollection.set(name, records));
}

/** Answers calls to `contract` with `handler`, and returns it as a mock. Other callables are unreachable. */
export function stubCallable(contract, handler) {
  const mock = jest.fn(handler);
  handlersByName.set(contract.name, mock);
  return mock;
}

export async function fetchFakeContent(_backend, { collectionName }) {
  if (!isReachable) {
    throw new FirebaseError('unknown', 'Network request failed');
  }
  return { records: contentByCollection.get(collectionName) ?? [], cursor: { seconds: 1, nanoseconds: 0 } };
}

export async function callFakeFunction(_backend, contract, input) {
  const handler = handlersByName.get(contract.name);
  if (!isReachable || handler === undefined) {
    throw new FunctionsError('internal');
  }
  return contract.output.parse(await handler(contract.input.parse(input)));
}
