import type { ArticleDraft } from '../articleDraft';

const PET_TRAVEL_URL = 'https://www.blv.admin.ch/de/reisen-heimtiere-hunde-katzen-frettchen';

export const importArticles: ArticleDraft[] = [
  {
    id: 'importer-depuis-union-europeenne',
    title: 'Venir de l’Union européenne',
    summary: 'Puce, vaccin contre la rage et passeport',
    sourceUrl: PET_TRAVEL_URL,
    body: `
<h2>Trois conditions</h2>
<ol>
<li><strong>Une puce électronique.</strong> Un tatouage ne la remplace que s’il date d’avant le 3 juillet 2011.</li>
<li><strong>Un vaccin valable contre la rage.</strong> La première injection se fait après la pose de la puce, dès l’âge de 12 semaines. Elle ne compte que 21 jours plus tard.</li>
<li><strong>Un passeport reconnu</strong> pour animal de compagnie.</li>
</ol>
<h2>Pour un chiot</h2>
<ul>
<li>Jusqu’à 56 jours, il ne peut entrer qu’avec sa mère ou une chienne nourrice.</li>
<li>Jusqu’à 16 semaines, si sa vaccination est incomplète, il faut une déclaration du propriétaire.</li>
</ul>
<p>Avant de réserver un chiot, renseignez-vous auprès de l’Office fédéral de la sécurité alimentaire et des affaires vétérinaires (OSAV).</p>
<h2>Quand l’importation devient commerciale</h2>
<p>D’autres règles s’appliquent si un tiers vous livre le chien après une vente, un don ou une adoption. C’est aussi le cas au-delà de 5 animaux, sauf exceptions pour les expositions et les concours.</p>`,
  },
  {
    id: 'importer-cas-particuliers',
    title: 'Pays à risque et cas particuliers',
    summary: 'Rage, oreilles ou queue coupées',
    sourceUrl: PET_TRAVEL_URL,
    body: `
<h2>Depuis un pays à risque de rage</h2>
<p>Prévoyez plusieurs mois de préparation. À la puce et au vaccin s’ajoutent :</p>
<ul>
<li>un âge minimal de <strong>7 mois</strong> ;</li>
<li>un test des anticorps, et des délais d’attente plus longs ;</li>
<li>une autorisation de l’office vétérinaire fédéral (OSAV) pour un vol direct vers Genève, Bâle ou Zurich.</li>
</ul>
<p>Un chien qui arrive d’un pays extérieur à l’Union européenne est toujours contrôlé.</p>
<h2>Oreilles ou queue coupées</h2>
<p>L’importation est <strong>interdite</strong>. Une exception est possible pour un court séjour ou un déménagement.</p>
<p>Si la queue est courte de naissance ou a dû être amputée, adressez une demande à l’OSAV au moins 3 semaines à l’avance.</p>
<h2>Races interdites</h2>
<p>Genève interdit 15 races et leurs croisements. Consultez la liste dans « Lois et règlements » avant toute démarche.</p>`,
  },
  {
    id: 'douane-et-tva',
    title: 'Douane et TVA',
    summary: 'Ce qu’il faut déclarer, et ce que cela coûte',
    sourceUrl: 'https://www.bazg.admin.ch/de/mit-hund-und-katze-in-die-schweiz',
    body: `
<h2>Faut-il déclarer le chien ?</h2>
<p><strong>Oui</strong>, si vous l’avez acquis à l’étranger ou s’il déménage avec vous. Présentez-vous à un poste de douane occupé : l’application QuickZoll ne convient pas. Lors d’un déménagement, inscrivez-le sur la liste de vos effets.</p>
<p>Une balade, des vacances ou un simple transit ne demandent en principe aucune formalité douanière.</p>
<h2>La TVA</h2>
<p>Si la valeur du chien dépasse CHF 150, la TVA est de <strong>8,1 %</strong> de la valeur totale. Celle-ci comprend :</p>
<ul>
<li>le prix d’achat ou les frais d’adoption ;</li>
<li>les frais de vétérinaire ;</li>
<li>le transport jusqu’à la frontière.</li>
</ul>
<p>Pour une valeur de CHF 1000, vous payez donc CHF 81.</p>`,
  },
  {
    id: 'enregistrer-son-chien',
    title: 'Enregistrer son chien',
    summary: 'AMICUS : 10 jours après l’arrivée',
    sourceUrl: 'https://www.geneve.ch/public/proprietaires-chiens/obligations-proprietaires',
    body: `
<p>Les chiens qui vivent en Suisse sont inscrits dans AMICUS, le registre national. À Genève, il faut avoir 18 ans pour en détenir un.</p>
<h2>Dans l’ordre</h2>
<ol>
<li><strong>Avant son arrivée</strong>, annoncez-vous à votre commune. Si c’est votre premier chien, elle vous remet un identifiant.</li>
<li><strong>Dans les 10 jours</strong> qui suivent l’importation, faites-le enregistrer par un vétérinaire en Suisse.</li>
<li>Assurez-le en responsabilité civile, puis retirez sa médaille à la commune.</li>
</ol>
<h2>Par la suite</h2>
<p>Vous avez 10 jours pour annoncer dans AMICUS un changement d’adresse ou de propriétaire, ou le décès du chien.</p>
<h2>De passage ?</h2>
<p>Pour un séjour de moins de 3 mois, Genève ne demande ni enregistrement, ni médaille, ni impôt.</p>`,
  },
];
