import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  enqueueReport,
  killApp,
  listPendingSubjectIds,
  restartApp,
  setUser,
} from '../../testing/app/syncQueue';
import { discardUserItems } from './syncQueue';

beforeEach(() => {
  jest.useFakeTimers();
  return setUser('alice');
});

it('restores more than ten items in order after a restart', async () => {
  const subjectIds = [...'abcdefghijkl'];
  await Promise.all(subjectIds.map(enqueueReport));

  await restartApp();

  expect(listPendingSubjectIds()).toEqual(subjectIds);
});

it('keeps the stored items when an action is enqueued before they are loaded', async () => {
  await enqueueReport('a');
  killApp();

  await enqueueReport('b');
  await restartApp();

  expect(listPendingSubjectIds()).toEqual(['a', 'b']);
});

it('rejects and shows nothing when storage fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueReport('a')).rejects.toThrow('disk full');
  expect(listPendingSubjectIds()).toEqual([]);
});

it('overwrites nothing after a failure to read storage', async () => {
  await enqueueReport('a');
  killApp();
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database locked'));
  await expect(enqueueReport('b')).rejects.toThrow('database locked');

  await enqueueReport('c');

  expect(listPendingSubjectIds()).toEqual(['a', 'c']);
});

it('rejects an invalid payload', async () => {
  await expect(enqueueReport('a/b')).rejects.toThrow('subjectId');
});

it('rejects an action of a guest', async () => {
  await setUser(null);

  await expect(enqueueReport('a')).rejects.toThrow('Action sendReport requires a signed-in user');
});

it.each([
  ['truncated', '{"createdAt":1,"ty'],
  ['of an unknown type', '{"createdAt":1,"type":"unknownAction","payload":{}}'],
])('skips only the stored item that is %s', async (_description, json) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await Promise.all(['a', 'b', 'c'].map(enqueueReport));
  await AsyncStorage.setItem('cabot/syncQueue/v1/alice/2', json);

  await restartApp();

  expect(listPendingSubjectIds()).toEqual(['a', 'c']);
});

it('discards the items of one user only', async () => {
  await enqueueReport('a');
  await setUser('alice2');
  await enqueueReport('b');

  await discardUserItems('alice');
  await restartApp();

  expect(listPendingSubjectIds()).toEqual(['b']);
});
