import { translateOpeningHours } from './openingHours';

it.each([
  ['Mo-Su 11:30-23:00', 'Tous les jours 11h30–23h'],
  ['24/7', 'Tous les jours 24h/24'],
  ['Sa 10:00-24:00', 'Sam. 10h–24h'],
  ['Mo-Fr 12:00-14:30, 19:00-00:00; Sa 9:00-02:00', 'Lun.–ven. 12h–14h30, 19h–24h · sam. 9h–2h'],
  ['Su-Tu 08:00-18:00', 'Lun.–mar. 8h–18h · dim. 8h–18h'],
  ['Mo, We 08:00-18:00', 'Lun. 8h–18h · mer. 8h–18h'],
  ['Mo-Su 08:00-18:00; Su,PH off', 'Lun.–sam. 8h–18h · dim. fermé · jours fériés fermé'],
  ['Tu-Fr 12:00-14:00, Fr,Sa 19:00-22:00', 'Mar.–jeu. 12h–14h · ven. 12h–14h, 19h–22h · sam. 19h–22h'],
])('translates "%s"', (osmHours, expected) => {
  expect(translateOpeningHours(osmHours)).toBe(expected);
});

it.each([
  'Apr-Sep: Mo-Su 10:00-22:00',
  'Mo-Sa 06:00+',
  'Mo-Fr 12:00-12:00',
  'Mo-Fr 12:00-14:00; Tu-Sa 19:00-22:00',
  'Mo-Fr 08:00-18:00; Dec 25 off',
  'sunrise-sunset',
])('does not translate "%s" rather than misstate it', (osmHours) => {
  expect(translateOpeningHours(osmHours)).toBeUndefined();
});

it.each([
  ['Mar.–sam., midi et soir', 'Mar.–sam., midi et soir'],
  ['"sur réservation"', 'sur réservation'],
])('keeps the free text %s', (text, expected) => {
  expect(translateOpeningHours(text)).toBe(expected);
});
