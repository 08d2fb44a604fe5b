import type { ArticleDraft } from '../articleDraft';

export const travelArticles: ArticleDraft[] = [
  {
    id: 'tram-et-bus',
    title: 'En tram et en bus',
    summary: 'TPG : gratuit en panier, sinon tarif réduit',
    sourceUrl: 'https://welc.ch/en/other/pets/',
    body: `
<h2>Sur le réseau TPG</h2>
<ul>
<li>Un petit chien voyage <strong>gratuitement</strong> dans un panier ou un sac fermé.</li>
<li>Les autres chiens sont tenus en laisse et ont besoin d’un billet à <strong>tarif réduit</strong>.</li>
<li>Les chiens guides ne paient pas.</li>
</ul>
<h2>Bateau, Léman Express, téléphérique</h2>
<p>Avant de prendre les Mouettes, un bateau de la CGN, le Léman Express vers la France ou le téléphérique du Salève, demandez ses conditions au transporteur : billet, laisse, muselière.</p>`,
  },
  {
    id: 'train-et-avion',
    title: 'En train et en avion',
    summary: 'Billets CFF et départ de Genève Aéroport',
    sourceUrl:
      'https://www.blick.ch/fr/suisse/gare-au-controle-canin-faut-il-vraiment-payer-un-billet-pour-son-chien-lorsquon-prend-le-train-id20625697.html',
    body: `
<h2>Dans les trains CFF</h2>
<ul>
<li>Jusqu’à <strong>30 cm au garrot</strong>, votre chien voyage gratuitement tant qu’il reste dans son panier.</li>
<li>Sinon, il paie la moitié du tarif de 2e classe.</li>
<li>Sa place est sous le siège, et il n’entre pas au wagon-restaurant.</li>
</ul>
<p>Les CFF vendent aussi une carte journalière et <a href="https://www.sbb.ch/de/billette-angebote/abos/hunde-pass.html">des abonnements pour chien</a>. Un abonnement est lié à une seule personne.</p>
<h2>À Genève Aéroport</h2>
<p>La laisse est obligatoire. Chaque compagnie fixe ses propres règles sur la caisse de transport, le poids et le prix : annoncez votre chien le plus tôt possible.</p>
<p>Si votre destination exige des documents certifiés, prenez contact à l’avance avec le service vétérinaire cantonal (SCAV), au <a href="tel:+41225465600">022 546 56 00</a>.</p>`,
  },
  {
    id: 'passer-en-france',
    title: 'Passer en France',
    summary: 'Papiers, forêts et réserve du Jura',
    sourceUrl: 'https://www.santevet.com/articles/ramener-un-chien-chat-ou-furet-de-l-etranger',
    body: `
<h2>À la frontière</h2>
<p>Votre chien doit être <strong>identifié, vacciné contre la rage et muni de son passeport</strong>. Un chiot trop jeune pour ce vaccin ne peut pas entrer : demandez à votre vétérinaire à partir de quand il pourra voyager.</p>
<p>Les chiens de catégorie 1 (types pitbull, boerbull et tosa) ne sont pas admis en France.</p>
<h2>En forêt</h2>
<p><strong>Du 15 avril au 30 juin</strong>, <a href="https://www.info-chalon.com/articles/2023/04/20/79125/du-15-avril-au-30-juin-c-est-la-saison-des-naissances-en-forets-domaniales/">la laisse est obligatoire</a> hors des allées forestières. Ne laissez pas votre chien s’éloigner de plus de 100 m. L’amende peut atteindre 750 €.</p>
<h2>Dans le Jura</h2>
<ul>
<li>La <a href="https://rnn-hautechainedujura.fr/fr/reglementation/interdits-en-rnn">réserve naturelle de la Haute Chaîne du Jura</a>, sur les crêtes du Pays de Gex, est <strong>interdite aux chiens toute l’année</strong>, même en laisse.</li>
<li>Les <a href="https://parc-haut-jura.fr/tourisme/randonner-avec-mon-chien-tout-ce-quil-faut-savoir">forêts protégées du Haut-Jura</a> (Massacre, Bois de Ban-Arobiers, Risoux, Haute-Joux et Combe Noire) leur sont fermées du 15 décembre au 30 juin. Le reste de l’année, la laisse y est obligatoire.</li>
</ul>`,
  },
  {
    id: 'canton-de-vaud',
    title: 'Dans le canton de Vaud',
    summary: 'Laisse en forêt, au pâturage et à Nyon',
    sourceUrl:
      'https://prestations.vd.ch/pub/blv-publication/actes/consolide/922.03.1?id=21dd947f-7594-4427-8826-31b464078f96',
    body: `
<h2>La laisse est obligatoire</h2>
<ul>
<li><strong>Du 1er avril au 15 juillet</strong>, en forêt et dans les prairies qui la bordent.</li>
<li>Toute l’année, dans les pâturages où se trouve du bétail et dans les sites de protection de la faune.</li>
<li>Dans les transports publics, les bâtiments publics et les manifestations, où elle doit être courte.</li>
</ul>
<h2>Chaque commune a ses interdits</h2>
<p>Lisez les panneaux en arrivant. Nyon, par exemple, exige la laisse dans ses parcs et promenades, et refuse les chiens dans les cimetières, les marchés et les magasins d’alimentation.</p>
<h2>Races soumises à autorisation</h2>
<p>Détenir un amstaff, un pitbull, un rottweiler ou l’un de leurs croisements demande une autorisation du canton.</p>`,
  },
];
