import { METADATA } from './records';

export function buildArticle(overrides = {}) {
  return {
    ...METADATA,
    id: 'article-1',
    section: 'laws',
    title: 'La laisse',
    summary: 'En ville et en forêt',
    body: '<p>Elle est obligatoire sur les quais.</p>',
    phone: null,
    order: 10,
    locale: 'fr',
    sourceUrl: 'https://www.ge.ch/detenir-chien',
    verifiedAt: Date.parse('2027-01-10T12:00:00+01:00'),
    ...overrides,
  };
}

export function buildPromotion(overrides = {}) {
  return {
    ...METADATA,
    id: 'promotion-1',
    businessName: 'Poil & Plume',
    category: 'grooming',
    title: 'Premier toilettage',
    discountText: '−20 %',
    details: 'Sur rendez-vous.',
    code: 'CABOT20',
    isExclusive: false,
    startsAt: Date.parse('2027-01-03T00:00:00+01:00'),
    endsAt: Date.parse('2027-02-01T00:00:00+01:00'),
    ...overrides,
  };
}

export function buildEvent(overrides = {}) {
  return {
    ...METADATA,
    id: 'event-1',
    type: 'social',
    title: 'Grande balade',
    description: 'Deux heures en forêt.',
    startsAt: Date.parse('2027-01-16T10:00:00+01:00'),
    endsAt: Date.parse('2027-01-16T12:30:00+01:00'),
    lat: 46.1988,
    lon: 6.1222,
    address: 'Bois de la Bâtie',
    ...overrides,
  };
}
