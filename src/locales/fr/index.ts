import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { dogs } from './dogs';
import { editor } from './editor';
import { editorImport } from './editorImport';
import { events } from './events';
import { friends } from './friends';
import { info } from './info';
import { legal } from './legal';
import { map } from './map';
import { matches } from './matches';
import { notifications } from './notifications';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { places } from './places';
import { ratings } from './ratings';
import { reports } from './reports';
import { signIn } from './signIn';
import { sync } from './sync';
import { walks } from './walks';
import { zones } from './zones';

export const fr = {
  account,
  alerts,
  common,
  dogs,
  editor,
  editorImport,
  events,
  friends,
  info,
  legal,
  map,
  matches,
  notifications,
  offers,
  onboarding,
  places,
  ratings,
  reports,
  signIn,
  sync,
  walks,
  zones,
};
