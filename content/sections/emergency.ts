import type { ArticleDraft } from '../articleDraft';

export const emergencyArticles: ArticleDraft[] = [
  {
    id: 'veterinaire-urgence',
    title: 'Vétérinaire d’urgence',
    summary: 'VetUrgences',
    phone: '+41 22 512 24 24',
    sourceUrl: 'https://en.homevetcare.fr/cgv',
    body: `
<p><strong>Appelez toujours avant de vous déplacer.</strong> On vous dira où aller et que faire en attendant.</p>
<h2>Qui appeler</h2>
<ul>
<li><strong>Votre vétérinaire habituel.</strong> Quand le cabinet est fermé, son répondeur indique le numéro de garde.</li>
<li><strong>VetUrgences</strong>, au <a href="tel:+41225122424">022 512 24 24</a>. Route de Ferney 194B, 1218 Le Grand-Saconnex.</li>
</ul>
<h2>Au téléphone</h2>
<p>Dites ce qui s’est passé et à quel moment, puis l’âge et le poids de votre chien. Demandez si l’on peut vous recevoir tout de suite, et à quel tarif.</p>`,
  },
  {
    id: 'intoxication',
    title: 'Intoxication',
    summary: 'Tox Info Suisse',
    phone: '145',
    sourceUrl:
      'https://www.swissinfo.ch/fre/toute-l-actu-en-bref/tox-info-suisse-a-donn%C3%A9-41-151-consultations-en-2018/44663700',
    body: `
<p>Votre chien a avalé un médicament, une plante ou un produit suspect ? <strong>Appelez un vétérinaire sans attendre</strong> : le vôtre, ou VetUrgences au <a href="tel:+41225122424">022 512 24 24</a>.</p>
<h2>Le centre antipoison</h2>
<p>Tox Info Suisse répond aussi aux propriétaires d’animaux, au <a href="tel:145">145</a>. C’est un numéro court suisse : depuis la France, appelez un vétérinaire.</p>
<h2>À préparer pour l’appel</h2>
<ul>
<li>Le nom du produit, ou son emballage.</li>
<li>La quantité avalée et l’heure, même approximatives.</li>
<li>Le poids de votre chien et ce que vous observez.</li>
</ul>`,
  },
  {
    id: 'chien-perdu-ou-trouve',
    title: 'Chien perdu ou trouvé',
    summary: 'Fourrière',
    phone: '+41 22 546 59 77',
    sourceUrl: 'https://www.ge.ch/animaux-perdus-trouves/chien-perdu-trouve-fourriere-cantonale',
    body: `
<h2>Vous avez perdu votre chien</h2>
<ol>
<li><strong>Commencez par la fourrière cantonale.</strong> Elle recueille les chiens errants et recherche leur propriétaire.</li>
<li>Prévenez la Société genevoise pour la protection des animaux (SGPA).</li>
<li>Publiez un avis sur Tierdatenbank.ch et sur <a href="https://stmz.ch/fr/stmz/faq">STMZ</a>, qui couvre tous les cantons.</li>
</ol>
<p>Ne tardez pas : en règle générale, la fourrière confie le chien à une association de protection des animaux après <strong>6 jours</strong>.</p>
<h2>Pour le récupérer</h2>
<p>Prenez rendez-vous, puis apportez :</p>
<ul>
<li>la preuve de son enregistrement ;</li>
<li>son certificat de vaccination contre la rage ;</li>
<li>sa médaille de l’année, si vous habitez le canton ;</li>
<li>des espèces, pour régler les frais.</li>
</ul>
<h2>Vous avez trouvé un chien</h2>
<p>Vous n’avez pas le droit de le garder. Avertissez aussitôt la police, la police municipale ou le canton. Signalez-le aussi à la SGPA ou sur Tierdatenbank.ch.</p>
<p>La fourrière accueille les chiens tous les jours, de 9 h à 11 h 30 et de 13 h 30 à 16 h, au chemin de la Fourrière 11, 1239 Collex.</p>`,
  },
  {
    id: 'police-et-secours',
    title: 'Police et secours',
    summary: 'Police',
    phone: '117',
    sourceUrl: 'https://www.protectioncivile-vd.ch/particuliers',
    body: `
<p>Le <a href="tel:112">112</a> est gratuit et fonctionne des deux côtés de la frontière. Pour un chien malade ou blessé, appelez un vétérinaire.</p>
<h2>En Suisse</h2>
<ul>
<li>Police : <a href="tel:117">117</a></li>
<li>Pompiers : <a href="tel:118">118</a></li>
<li>Ambulance, pour une personne : <a href="tel:144">144</a></li>
</ul>
<h2>En France</h2>
<ul>
<li>Police : <a href="tel:17">17</a></li>
<li>Pompiers : <a href="tel:18">18</a></li>
<li>Urgence médicale, pour une personne : <a href="tel:15">15</a></li>
</ul>
<h2>Hors urgence</h2>
<p>Les bureaux de la police municipale de la Ville de Genève répondent au <a href="tel:+41224186200">022 418 62 00</a>.</p>`,
  },
  {
    id: 'morsure-et-bagarre',
    title: 'Morsure ou bagarre',
    summary: 'Se protéger, puis annoncer l’incident',
    sourceUrl: 'https://www.ge.ch/sante-questions-frequentes/affaires-veterinaires',
    body: `
<h2>Pendant une bagarre</h2>
<p><strong>Ne mettez ni les mains ni les pieds entre les chiens.</strong> Si la bagarre continue, appelez la police au <a href="tel:117">117</a>.</p>
<h2>Ensuite</h2>
<ol>
<li>Faites soigner les blessés, humains et chiens.</li>
<li>Informez le service vétérinaire cantonal (SCAV), au <a href="tel:+41225465600">022 546 56 00</a>.</li>
<li>Prévenez votre assurance responsabilité civile.</li>
</ol>
<p>Si votre chien a gravement blessé une personne ou un animal, l’annonce au canton est <strong>obligatoire</strong>.</p>`,
  },
  {
    id: 'chenilles-processionnaires',
    title: 'Chenilles processionnaires',
    summary: 'De février à mai, sous les pins et les cèdres',
    sourceUrl: 'https://www.jussy.ch/animaux/15622',
    body: `
<p>Les poils de ces chenilles peuvent détruire les tissus de la gueule et des yeux. La chenille du pin descend de son nid <strong>entre février et mai</strong>, surtout en mars et en avril.</p>
<h2>En cas de contact</h2>
<ol>
<li>Mettez des gants.</li>
<li>Rincez la zone touchée à l’eau.</li>
<li><strong>Allez immédiatement chez un vétérinaire</strong>, en l’appelant avant de partir. VetUrgences : <a href="tel:+41225122424">022 512 24 24</a>.</li>
</ol>
<h2>Les repérer</h2>
<ul>
<li>Au sol, elles avancent en file indienne.</li>
<li>Dans les pins et les cèdres, le nid est un cocon de soie au bout d’une branche.</li>
<li>Dans les chênes, il est collé au tronc ou à une grosse branche.</li>
</ul>
<p>Près d’un nid, gardez votre chien en laisse.</p>`,
  },
  {
    id: 'algues-bleues',
    title: 'Algues bleues',
    summary: 'Cyanobactéries : en été, dans les eaux calmes',
    sourceUrl:
      'https://www.ge.ch/plages-lieux-baignade-eaux-vives-geneve/reconnaitre-cyanobacteries-que-faire',
    body: `
<p>Les cyanobactéries prolifèrent dans l’eau calme et chaude, en été et au début de l’automne. Un chien s’empoisonne en buvant cette eau ou en léchant son pelage, et <strong>il peut en mourir</strong>.</p>
<h2>Les signes d’alerte</h2>
<p>Après une baignade, votre chien vomit, bave, a la diarrhée ou respire mal ? <strong>Appelez tout de suite un vétérinaire.</strong> VetUrgences : <a href="tel:+41225122424">022 512 24 24</a>.</p>
<h2>Les reconnaître</h2>
<ul>
<li>Des nappes visqueuses flottent à la surface.</li>
<li>L’eau est teintée de rouge, de vert ou de bleu.</li>
</ul>
<p>Une poudre jaune est le plus souvent du pollen. Dans le doute, tenez votre chien loin de l’eau. Signalez une prolifération aux pompiers, au <a href="tel:118">118</a>.</p>`,
  },
  {
    id: 'coup-de-chaleur',
    title: 'Coup de chaleur',
    summary: 'Voiture, bitume et canicule',
    sourceUrl: 'https://votrepolice.ch/criminalite/chiens-vehicules-danger-chaleur/',
    body: `
<p>Si votre chien a pris un coup de chaleur, <strong>rafraîchissez-le à l’eau froide et appelez un vétérinaire</strong>. VetUrgences : <a href="tel:+41225122424">022 512 24 24</a>.</p>
<h2>Jamais seul en voiture</h2>
<p>Par 24 °C dehors, l’habitacle peut atteindre 40 °C en une demi-heure. Ni l’ombre ni une vitre entrouverte ne suffisent. Y laisser un chien vous expose à des poursuites pour mauvais traitement.</p>
<p>Vous voyez un chien enfermé en pleine chaleur ? Appelez la police au <a href="tel:117">117</a>.</p>
<h2>En balade</h2>
<ul>
<li>Posez la main sur le bitume. Si vous ne pouvez pas l’y laisser <strong>5 secondes</strong>, il est trop chaud pour les coussinets de votre chien.</li>
<li>Pendant une canicule, sortez avant 10 h ou après 20 h.</li>
<li>Emportez de l’eau.</li>
</ul>`,
  },
];
