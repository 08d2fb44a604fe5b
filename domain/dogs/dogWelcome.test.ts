import { getDogWelcome } from './dogWelcome';

const POLICY = { inside: true, terraceOnly: false, waterBowl: false, maxSize: 'm' };

it.each([
  ['welcomes a dog at the size limit', POLICY, 'm', 'inside'],
  ['refuses a dog above the size limit', POLICY, 'l', 'tooLarge'],
  ['limits the welcome to the terrace', { ...POLICY, inside: false, terraceOnly: true }, 's', 'terrace'],
  ['says nothing when neither the room nor the terrace takes dogs', { ...POLICY, inside: false }, 's', null],
  ['says nothing for an unknown policy', null, 's', null],
])('%s', (_title, policy, size, expectedWelcome) => {
  expect(getDogWelcome(policy, size)).toBe(expectedWelcome);
});
