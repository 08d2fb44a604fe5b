import { translateOpeningHours } from './openingHours';

it.each([
  ['Mo-Su 11:30-23:00', 'Tous les jours 11 h 30–23 h'],
  ['24/7', 'Tous les jours 24 h/24'],
  ['Sa 10:00-24:00', 'Sam. 10 h–24 h'],
  ['Mo-Fr 12:00-14:30, 19:00-00:00; Sa 9:00-02:00', 'Lun.–ven. 12 h–14 h 30, 19 h–24 h · sam. 9 h–2 h'],
  ['Su-Tu 08:00-18:00', 'Lun.–mar. 8 h–18 h · dim. 8 h–18 h'],
  ['Mo, We 08:00-18:00', 'Lun. 8 h–18 h · mer. 8 h–18 h'],
  ['Mo-Su 08:00-18:00; Su,PH off', 'Lun.–sam. 8 h–18 h · dim. fermé · jours fériés fermé'],
  [
    'Tu-Fr 12:00-14:00, Fr,Sa 19:00-22:00',
    'Mar.–jeu. 12 h–14 h · ven. 12 h–14 h, 19 h–22 h · sam. 19 h–22 h',
  ],
])('translates "%s"', (osmHours, expected) => {
  expect(translateOpeningHours(osmHours).replaceAll('\u00a0', ' ')).toBe(expected);
});

it('joins the parts of a time with no-break spaces', () => {
  expect(translateOpeningHours('Sa 11:30-23:00')).toBe('Sam. 11\u00a0h\u00a030–23\u00a0h');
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
