import type { Random } from './random';

export type VenueCategory = 'restaurant' | 'bar';

function splitList(list: string): string[] {
  return list.split(/,\s+/);
}

const PREFIXES = {
  restaurant: splitList(`Le Bistrot, La Table, Le Comptoir, L’Auberge, Brasserie, Café, La Cantine, Le Relais,
    La Cuisine, Le Bouchon, Crêperie, La Rôtisserie, La Terrasse, Le Carnotzet, La Cabane, Le Pavillon`),
  bar: splitList(`Le Bar, Le Caveau, La Buvette, Le Zinc, La Taverne, Le Cellier, La Guinguette, L’Estaminet,
    Le Salon, Le Repaire`),
};

const COMPLEMENTS = splitList(`des Tilleuls, des Marronniers, des Glycines, des Vignerons, des Bateliers,
  des Relieurs, des Graveurs, des Tisserands, des Poètes, des Cousins, des Voisines, des Flâneurs, des Cygnes,
  des Mouettes, des Martinets, des Quatre-Vents, des Deux-Clochers, des Trois-Lanternes, des Beaux-Jours,
  des Vendanges, des Alpages, des Roseaux, des Figuiers, des Amandiers, des Tonneliers, des Funambules,
  des Cartographes, des Dimanches, des Copains, des Retrouvailles, du Funiculaire, du Petit-Pont, du Vieux-Tram,
  du Passeur, du Jardinier, du Colporteur, du Capitaine, du Meunier, du Fromager, du Balancier, du Sablier,
  du Carillon, du Kiosque, du Lampadaire, du Grand-Large, du Joran, du Bon-Vent, du Renard, du Chamois,
  du Bouquetin, du Brochet, du Coin, du Passage, du Verger, du Potager, du Faubourg, du Préau, du Souffleur,
  de la Bise, de la Fontaine, de la Girouette, de la Lanterne, de la Marmotte, de la Passerelle, de la Cour,
  de la Boussole, de la Comète, de la Cigale, de la Pendule, de la Péniche, de la Fanfare, de la Verrière,
  de la Mansarde, de la Tourelle, de la Loutre, de l’Écluse, de l’Horloger, de l’Atelier, de l’Embarcadère,
  de l’Alambic, de l’Entracte, de l’Hirondelle, de l’Imprimerie, de l’Herboriste`);

const FIRST_NAMES =
  splitList(`Léon, Margot, Firmin, Odette, Lucien, Suzanne, Marcel, Colette, Basile, Joséphine,
  Célestin, Rosalie, Félix, Ninon, Gustave, Paulette, Gédéon, Mathilde, Victor, Jeanne, Fernand, Simone, Jules,
  Berthe, Casimir, Louison, Théo, Capucine, Raymond, Madeleine, Barnabé, Violette, Norbert, Clémence, Prosper,
  Solange, Maurice, Faustine, Rémi, Blanche, Samir, Leïla, Paulo, Fatou, Nino, Carmen, Dario, Mina, Augustin,
  Adèle, Émile, Irène, Anatole, Eugénie, Octave, Agathe, Ernest, Inès, Aristide, Amélie`);

const INGREDIENTS = {
  restaurant:
    splitList(`Sel, Thym, Sarrasin, Safran, Figue, Noisette, Cardon, Basilic, Poivre, Miel, Sauge, Citron,
    Olive, Romarin, Cumin, Fenouil, Sésame, Châtaigne, Gingembre, Coriandre, Cannelle, Pistache, Girolle, Estragon,
    Beurre, Piment, Courge, Amande, Cerfeuil, Paprika`),
  bar: splitList(`Malt, Houblon, Gamay, Chasselas, Gentiane, Genièvre, Tonic, Vermouth, Zeste, Menthe, Sureau,
    Verveine, Cassis, Vinyle, Velours, Cuivre, Liège, Ardoise, Bulles, Moka`),
};

const SIGNS =
  splitList(`Le Héron, Le Renard, Le Merle, Le Lièvre, Le Canard, Le Hibou, Le Castor, Le Blaireau,
  Le Goéland, Le Hérisson, Le Moineau, Le Marcassin, L’Ours, L’Écureuil, Le Matelot, Le Facteur`);

const ADJECTIVES = {
  restaurant: splitList('Gourmand, Toqué, Doré, Malin, Voyageur, Repu, Joyeux, Pressé, Curieux, Bleu'),
  bar: splitList('Noctambule, Bavard, Moqueur, Rêveur, Assoiffé, Mélomane, Insomniaque, Masqué'),
};

const OWNER_PREFIXES = {
  restaurant: splitList('La Table, La Cuisine, Les Fourneaux, La Marmite, Les Casseroles, Le Jardin'),
  bar: splitList('La Cave, Le Bar, Le Comptoir, Les Tonneaux, Les Flacons'),
};

const ITALIAN_PREFIXES = splitList('Trattoria, Osteria, Pizzeria, Cantina');
const ITALIAN_NAMES = splitList(`Bellavia, del Faro, della Zia, dei Limoni, Fiorella, Tramontana, del Ponte,
  Mezzaluna, Girasole, da Ottavio, da Ornella, Ponentino`);

const TRAVEL_PREFIXES = splitList('Saveurs, Parfums, Épices, Délices, Lanternes');
const ORIGINS =
  splitList(`de Hanoï, de Beyrouth, d’Izmir, de Lima, de Kyoto, de Porto, d’Asmara, de Jaipur, de Séoul,
  de Tanger, de Dakar, de Crète`);

function pickPair(random: Random, items: string[]): [string, string] {
  const first = random.pickItem(items);
  return [first, random.pickItem(items.filter((item) => item !== first))];
}

function pickOwners(random: Random): string {
  return random.getBoolean(0.8) ? random.pickItem(FIRST_NAMES) : pickPair(random, FIRST_NAMES).join(' et ');
}

function createOwnerName(random: Random, category: VenueCategory): string {
  const owners = pickOwners(random);
  const preposition = /^[AEÉIO]/.test(owners) ? 'd’' : 'de ';
  return `${random.pickItem(OWNER_PREFIXES[category])} ${preposition}${owners}`;
}

function createForeignName(random: Random): string {
  return random.getBoolean(0.5)
    ? `${random.pickItem(ITALIAN_PREFIXES)} ${random.pickItem(ITALIAN_NAMES)}`
    : `${random.pickItem(TRAVEL_PREFIXES)} ${random.pickItem(ORIGINS)}`;
}

/** Returns a fictional name, which may repeat an earlier one. */
export function generateVenueName(random: Random, category: VenueCategory): string {
  const createLandmarkName = (): string =>
    `${random.pickItem(PREFIXES[category])} ${random.pickItem(COMPLEMENTS)}`;
  const createName = random.pickItem([
    createLandmarkName,
    createLandmarkName,
    createLandmarkName,
    category === 'restaurant' ? () => createForeignName(random) : createLandmarkName,
    () => createOwnerName(random, category),
    () => `${random.pickItem(SIGNS)} ${random.pickItem(ADJECTIVES[category])}`,
    () => pickPair(random, INGREDIENTS[category]).join(' & '),
    () => `Chez ${pickOwners(random)}`,
    createLandmarkName,
  ]);
  return createName();
}
