import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { legal } from './legal';
import { map } from './map';
import { onboarding } from './onboarding';
import { places } from './places';
import { ratings } from './ratings';
import { reports } from './reports';
import { signIn } from './signIn';
import { sync } from './sync';
import { zones } from './zones';

export const fr = {
  account,
  alerts,
  common,
  legal,
  map,
  onboarding,
  places,
  ratings,
  reports,
  signIn,
  sync,
  zones,
};
