import { BEACH_ARTICLE_ID } from '../../domain/articles/infoArticle';
import type { ArticleDraft } from '../articleDraft';

const REGULATION_URL = 'https://silgeneve.ch/legis/data/rsg_m3_45p01.htm';

export const lawArticles: ArticleDraft[] = [
  {
    id: 'lieux-interdits',
    title: 'Les lieux interdits',
    summary: 'Pelouses, places de jeux, réserves : même en laisse',
    sourceUrl: REGULATION_URL,
    body: `
<p>Le règlement cantonal (art. 13) ferme ces lieux aux chiens, <strong>même tenus en laisse</strong>. Les chiens guides et d’assistance font exception.</p>
<h2>En ville</h2>
<ul>
<li><strong>Les pelouses</strong>, les massifs et les plantations des parcs, jardins et promenades publics.</li>
<li>Les places de jeux, les pataugeoires, les écoles et leurs préaux.</li>
<li>Les plages, bains et piscines publics, et la jetée des Pâquis.</li>
<li>Les cimetières, les lieux de culte, les hôpitaux et les salles de spectacle.</li>
<li>Les locaux où l’on vend ou consomme de la nourriture. Un restaurateur peut toutefois accepter les chiens en salle.</li>
</ul>
<h2>À la campagne</h2>
<ul>
<li>Toutes les cultures.</li>
<li>Les réserves forestières et les secteurs mis à ban.</li>
<li>Les réserves naturelles, sauf si leur plan de gestion admet les chiens.</li>
</ul>
<h2>Les parcs entièrement fermés</h2>
<p>En Ville de Genève : le Jardin botanique, le jardin de la Paix, l’île Rousseau, les parcs Baud-Bovy, Bourgogne, des Délices, Gourgas et Liotard (hors de son enclos), la promenade du Pin, le sentier des Saules, la terrasse Agrippa-d’Aubigné et la plage des Eaux-Vives.</p>
<p>Les autres communes ont leur propre liste, parfois bien plus large, comme à Vernier et à Bernex. Consultez <a href="https://www.ge.ch/detenir-chien/espaces-liberte-parcs-publics-interdits-aux-chiens">la carte du canton</a>.</p>`,
  },
  {
    id: 'laisse-et-saisons',
    title: 'La laisse, selon le lieu et la saison',
    summary: 'En ville toujours, en forêt du 1er avril au 15 juillet',
    sourceUrl: 'https://www.ge.ch/detenir-chien/regles-promener-son-chien',
    body: `
<h2>En laisse toute l’année</h2>
<ul>
<li>Dans les localités et sur la voie publique.</li>
<li>Sur les quais et les promenades, dans les parcs et les jardins.</li>
<li>Dans les campings et à l’aéroport.</li>
<li>Sur les chemins autorisés du Moulin-de-Vert.</li>
<li>Dans la réserve d’oiseaux de la Rade et du Rhône. Par prudence, gardez la laisse sur toute son étendue.</li>
</ul>
<h2>Selon la saison</h2>
<ul>
<li><strong>Du 1er avril au 15 juillet</strong> : laisse en forêt. Elle y est obligatoire toute l’année si vous ne maîtrisez pas parfaitement votre chien.</li>
<li><strong>D’octobre à mars</strong> : chiens interdits, selon les panneaux, sur les rives et dans l’eau de la réserve de la Rade et du Rhône, ainsi que dans les vallons de la Laire et de l’Allondon.</li>
<li><strong>De la fin de l’été à la fin des vendanges</strong> : les vignes sont fermées au public, à des dates fixées chaque année.</li>
</ul>
<h2>Sans laisse</h2>
<p>Votre chien peut courir dans les espaces de liberté, et là où ne s’applique ni interdiction ni obligation de laisse, comme sur les chemins de campagne. Il doit toujours rester sous votre contrôle.</p>
<p>Dans un espace de liberté boisé, lisez les panneaux : celui du Bois-des-Frères, à Vernier, impose la laisse du 1er avril au 15 juillet.</p>`,
  },
  {
    id: BEACH_ARTICLE_ID,
    title: 'Plages et baignade',
    summary: 'Les plages publiques du canton sont fermées aux chiens',
    sourceUrl: REGULATION_URL,
    body: `
<p>À Genève, <strong>les plages, les bains et les piscines publics sont interdits aux chiens</strong>, même en laisse. La règle vaut pour tout le canton.</p>
<h2>C’est notamment le cas</h2>
<ul>
<li>de la plage des Eaux-Vives et de la jetée des Pâquis ;</li>
<li>de La Bécassine, de Port-Choiseul et des Anciens Bains, à Versoix.</li>
</ul>
<h2>Où se baigner, alors ?</h2>
<p>Hors des plages publiques, ne tenez aucun accès à l’eau pour acquis, ni à Genève ni sur les rives vaudoises et françaises. Lisez les panneaux et renseignez-vous auprès de la commune, surtout quand Cabot indique « Accès à confirmer ».</p>
<h2>Selon la saison</h2>
<ul>
<li><strong>D’octobre à mars</strong>, les chiens sont interdits, selon les panneaux, sur les rives et dans l’eau de la réserve de la Rade et du Rhône, ainsi que dans les vallons de la Laire et de l’Allondon.</li>
<li><strong>En été</strong>, méfiez-vous des algues bleues dans les eaux calmes.</li>
</ul>`,
  },
  {
    id: 'medaille-et-impot',
    title: 'La médaille et l’impôt',
    summary: 'Les deux rendez-vous de l’année',
    sourceUrl: 'https://www.ge.ch/impot-chiens/calculer-payer-impot-chiens',
    body: `
<h2>La médaille, avant le 1er avril</h2>
<p>Dès 6 mois, votre chien porte une <a href="https://www.ge.ch/detenir-chien/obtenir-marque-controle">marque de contrôle</a>, valable jusqu’au 31 mars de l’année suivante. Retirez-la auprès de votre commune ou, en Ville de Genève, dans un poste de la police municipale. Apportez :</p>
<ul>
<li>l’attestation d’assurance responsabilité civile ;</li>
<li>le certificat de vaccination contre la rage ;</li>
<li>la preuve de l’enregistrement dans AMICUS.</li>
</ul>
<p>Elle coûte au plus CHF 24, et CHF 20 si vous devez la remplacer.</p>
<h2>L’impôt, en automne</h2>
<p>Il est dû pour tout chien d’au moins 6 mois que vous détenez pendant 3 mois ou plus. La facture arrive en octobre ou en novembre. La part du canton est de :</p>
<ul>
<li><strong>CHF 50</strong> pour le premier chien ;</li>
<li><strong>CHF 70</strong> pour le deuxième ;</li>
<li><strong>CHF 100</strong> pour chacun des suivants.</li>
</ul>
<p>S’y ajoutent la part de votre commune et CHF 5 de taxes par chien. Aux taux de 2025, un premier chien revient à CHF 105 en Ville de Genève, et à CHF 80 à Lancy, Vernier ou Plan-les-Ouates.</p>`,
  },
  {
    id: 'obligations-au-quotidien',
    title: 'Vos obligations au quotidien',
    summary: 'Assurance, vaccin, crottes et amendes',
    sourceUrl: 'https://silgeneve.ch/legis/data/rsg_m3_45.htm',
    body: `
<h2>Pour chaque chien</h2>
<ul>
<li>Une <strong>assurance responsabilité civile</strong>.</li>
<li>Un <strong>vaccin contre la rage</strong> dès 5 mois, puis ses rappels.</li>
<li>Votre <strong>numéro de téléphone</strong> sur son collier, avec la médaille de l’année.</li>
</ul>
<p>Les cours d’éducation sont facultatifs. Un test est en revanche obligatoire pour les grands chiens, et pour ceux d’une race interdite admis par dérogation.</p>
<h2>En balade</h2>
<ul>
<li><strong>Ramassez ses crottes</strong>, partout. La Ville met à disposition environ 600 distributeurs de sacs, les caninettes.</li>
<li>Demandez une autorisation avant de promener plus de 3 chiens, par prudence même si ce sont les vôtres. Le maximum est de 5.</li>
<li>Ne le laissez jamais poursuivre le gibier : un chien en chasse que l’on ne parvient pas à attraper peut être abattu.</li>
</ul>
<h2>Les amendes</h2>
<p>La loi ne fixe pas de montant. Des frais peuvent s’ajouter à l’amende, et certaines communes ont leur propre barème.</p>`,
  },
  {
    id: 'races-interdites',
    title: 'Les 15 races interdites',
    summary: 'La liste cantonale, croisements compris',
    sourceUrl: 'https://www.ge.ch/detenir-chien/races-canines-interdites-geneve',
    body: `
<p>Ces races, <strong>et tous leurs croisements</strong>, sont interdites sur le territoire du canton :</p>
<ul>
<li>Am’staff</li>
<li>Boerbull</li>
<li>Bullmastiff</li>
<li>Cane corso</li>
<li>Dogue argentin</li>
<li>Dogue de Bordeaux</li>
<li>Fila brasileiro</li>
<li>Mastiff</li>
<li>Mâtin espagnol</li>
<li>Mâtin napolitain</li>
<li>Pitbull</li>
<li>Presa canario</li>
<li>Rottweiler</li>
<li>Thaï Ridgeback Dog</li>
<li>Tosa</li>
</ul>
<h2>Vous êtes de passage, ou vous avez un doute</h2>
<p>Avant de venir, appelez le service vétérinaire cantonal (SCAV), au <a href="tel:+41225465600">022 546 56 00</a>.</p>
<h2>Vous vous installez à Genève</h2>
<p>Vous pouvez demander une dérogation, par écrit et <strong>avant l’arrivée du chien</strong>. Parmi les conditions :</p>
<ul>
<li>vous le détenez depuis au moins 2 ans ;</li>
<li>il n’a commis aucune agression ;</li>
<li>il est stérilisé dans les 6 mois ;</li>
<li>il réussit le test de maîtrise et de comportement dans les 30 jours.</li>
</ul>
<p>Une fois autorisé, il porte laisse et muselière dès qu’il sort de chez vous, même dans un espace de liberté. Il repasse le test chaque année jusqu’à ses 8 ans.</p>`,
  },
  {
    id: 'test-grands-chiens',
    title: 'Le test des grands chiens',
    summary: 'Le TMC, dès 56 cm et plus de 25 kg',
    sourceUrl: 'https://www.ge.ch/detenir-chien/cours-education-canine-tmc',
    body: `
<p>Le test de maîtrise et de comportement (TMC) est obligatoire quand votre chien remplit <strong>les deux critères</strong> :</p>
<ul>
<li>il mesure 56 cm ou plus au garrot ;</li>
<li>il pèse plus de 25 kg.</li>
</ul>
<p>S’il est tout juste à la limite, posez la question au service vétérinaire cantonal (SCAV), au <a href="tel:+41225465600">022 546 56 00</a>.</p>
<h2>Les délais</h2>
<ul>
<li>Inscrivez-le auprès d’un éducateur agréé <strong>avant ses 18 mois</strong>.</li>
<li>Si vous l’accueillez entre 18 mois et 8 ans, il passe le test <strong>dans les 3 mois</strong>.</li>
</ul>
<h2>Le résultat</h2>
<p>Vous avez droit à trois essais en un an. La réussite du test vaut autorisation de détenir votre chien.</p>`,
  },
];
