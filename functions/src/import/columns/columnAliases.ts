import type { ImportField } from '../../../../domain/import/importFields';

/**
 * The column names of each field besides its own, in order of preference. Case, accents, punctuation and
 * text in parentheses are ignored.
 */
export const COLUMN_ALIASES: Record<ImportField, string> = {
  name:
    'nom, name:fr, nom du lieu, nom du site, nom du site de baignade, nom de l’établissement, établissement, ' +
    'nom du parc, nom de la zone, nom de voie, nom de la rue, libellé, dénomination, désignation, enseigne, ' +
    'titre lieu, titre, title, place name, lieu',
  title: 'titre, intitulé, offre, nom de l’événement, événement, nom, name, event, offer',
  category: 'catégorie, rubrique, section, type, genre, kind',
  lat: 'latitude, lat wgs84, latitude wgs84, n, nord, north, northing, coord n, coordonnée n, y, coord y, coordonnée y',
  lon:
    'longitude, lng, long, lon wgs84, longitude wgs84, e, est, east, easting, coord e, coordonnée e, x, ' +
    'coord x, coordonnée x',
  position:
    'géolocalisation, coordonnées, coordonnées gps, coordonnées géographiques, coordinates, gps, lat lon, ' +
    'lat lng, lat long, latitude longitude, geo point 2d, geo point',
  geometry: 'géométrie, geo shape, geojson, geom',
  address: 'adresse, addr:street, adresse principale, adresse postale, rue, voie, street, lieu',
  houseNumber: 'addr:housenumber, numéro de rue, no de rue, numvoie, street number',
  postcode: 'addr:postcode, npa, code postal, codepost, cp, postal code, zip',
  locality: 'addr:city, localité, ville, commune, nom de la commune, city, town',
  description: 'descriptif, informations complémentaires, remarques, notes',
  openingNotes: 'opening_hours, horaires, horaire, horaires d’ouverture, heures d’ouverture, hours',
  phone: 'téléphone, tél, numéro de téléphone, contact:phone, phone number',
  dogAccess: 'chiens autorisés, chiens admis, chiens acceptés, chiens, chien, dog, dogs, dogs allowed',
  inside: 'intérieur, à l’intérieur, chiens à l’intérieur, en salle, dogs inside',
  terraceOnly: 'terrasse uniquement, terrasse seulement, en terrasse uniquement',
  waterBowl: 'gamelle, gamelle d’eau, bol d’eau',
  maxSize: 'taille max, taille maximale, taille maximum, maximum size, size limit',
  isFenced: 'clôturé, clos, jardin clos, fenced',
  hasWaterPoint: 'point d’eau, drinking_water, water point',
  sourceUrl: 'url source, lien, url, url fiche, site web, site internet, web, website, link',
  sourceId:
    'id, identifiant, uid, identifier, référence, objectid, code unique d’identification du site de baignade',
  recordId: 'id_cabot',
  recordVersion: 'version_cabot',
  ruleText: 'règle, texte de la règle, rule',
  seasonStart: 'début de saison, début saison, début, du',
  seasonEnd: 'fin de saison, fin saison, fin, au',
  startsAt: 'début, date de début, date début, du, valable du, start, start date, starts, from, date',
  startTime: 'heure de début, heure début, heure, time',
  endsAt: 'fin, date de fin, date fin, au, jusqu’au, valable jusqu’au, end, end date, ends, to, until',
  endTime: 'heure de fin, heure fin',
  businessName: 'commerce, nom du commerce, enseigne, entreprise, partenaire, business',
  discountText: 'réduction, remise, rabais, discount',
  details: 'conditions, terms, description',
  code: 'code promo, promo code',
  isExclusive: 'exclusive, exclusif, exclusivité, offre exclusive',
  summary: 'résumé, chapeau',
  body: 'texte, contenu, corps, text, content',
  order: 'ordre, rang',
  locale: 'langue, language',
};
