// Model-written translation.
export const frenchLegalTexts = {
  terms: {
    title: 'Conditions d’utilisation',
    summary:
      'Gingham est une carte partagée de coins où s’asseoir, manger et se reposer en plein air. En l’utilisant, vous acceptez ces conditions.',
    sections: [
      {
        heading: 'Votre compte',
        paragraphs: [
          'Vous pouvez explorer sans compte. Il en faut un pour ajouter des coins, garder des favoris et envoyer des signalements. Gardez vos codes et votre mot de passe pour vous. Vous pouvez supprimer votre compte à tout moment, dans l’application ou sur ce site.',
        ],
      },
      {
        heading: 'Ce que vous ajoutez',
        paragraphs: [
          'N’ajoutez que des lieux réels et ouverts au public, et uniquement des textes et des photos que vous avez le droit de partager.',
          'Ils restent les vôtres. Vous nous autorisez à les conserver, à les redimensionner et à les montrer à tous, avec votre nom affiché, jusqu’à ce que vous les supprimiez.',
          'Vous nous autorisez aussi à publier les données factuelles d’un coin (type, nom, position et caractéristiques) sous Open Database License, à l’exclusion de sa description, de ses photos et de son auteur. Les copies déjà remises ne peuvent pas être rappelées.',
        ],
      },
      {
        heading: 'Ce qui est interdit',
        paragraphs: [
          'Nous ne tolérons aucun contenu illégal, haineux, sexuel, violent ou relevant du harcèlement. Ne publiez ni publicité, ni données personnelles, ni photos de personnes reconnaissables sans leur accord. N’envoyez pas de faux signalements et ne perturbez pas le service.',
        ],
      },
      {
        heading: 'Signalements et modération',
        paragraphs: [
          'Vous pouvez signaler le coin d’une autre personne et bloquer son auteur. Un coin qui compte {{reportsToHideSpot}} signalements ouverts est masqué automatiquement jusqu’à son examen par la modération.',
          'La modération peut masquer des coins et suspendre des comptes. Si une décision vous semble erronée, écrivez-nous.',
        ],
      },
      {
        heading: 'Faites preuve de discernement',
        paragraphs: [
          'Les coins proviennent d’autres personnes et nous ne les vérifions pas. Un lieu peut avoir disparu, être fermé ou moins accessible que décrit, et l’eau peut ne pas être potable. Respectez les panneaux sur place. Gingham est fourni en l’état, sans garantie, dans les limites permises par la loi.',
        ],
      },
      {
        heading: 'Données de tiers',
        paragraphs: [
          'Les coins et parcs importés sont © les contributeurs d’OpenStreetMap, sous Open Database License. Les noms de villes proviennent de GeoNames, sous CC BY 4.0. La carte de l’application est fournie par Google et soumise aux conditions de Google Maps.',
          'Une copie des données des coins sous Open Database License est fournie gratuitement sur demande à {{contactEmail}}.',
        ],
      },
      {
        heading: 'Contact',
        paragraphs: ['Pour toute question ou réclamation, écrivez à {{contactEmail}}.'],
      },
    ],
  },
  privacy: {
    title: 'Politique de confidentialité',
    summary:
      'Gingham ne conserve aucun historique de position, n’affiche aucune publicité et ne mesure pas son audience. Ce site ne dépose aucun cookie.',
    sections: [
      {
        heading: 'Votre compte',
        paragraphs: [
          'Nous conservons votre adresse e-mail ou numéro de téléphone, votre nom affiché, votre langue et votre rôle, la date de création du compte et, s’il est suspendu, depuis quand. Si vous choisissez un mot de passe, seule son empreinte est conservée.',
          'Pour chaque connexion, nous conservons l’empreinte d’un jeton, la méthode utilisée (code ou mot de passe) et ses dates de création et de dernière utilisation. Elle prend fin à la déconnexion ou après 90 jours sans utilisation.',
        ],
      },
      {
        heading: 'Ce que tout le monde voit',
        paragraphs: [
          'Les coins que vous ajoutez sont publics\u00A0: position, type, texte, caractéristiques, photos et dates, avec votre nom affiché et un identifiant de compte aléatoire. Nous retirons des photos les données de position et d’appareil. Votre adresse e-mail et votre numéro ne sont jamais montrés aux autres.',
        ],
      },
      {
        heading: 'Ce qui n’est pas public',
        paragraphs: [
          'Nous conservons vos favoris, les auteurs que vous bloquez et vos signalements, avec leur date. La modération voit le motif et le commentaire d’un signalement, et l’auteur du coin en voit le motif. Ni l’une ni l’autre n’apprend qui l’a envoyé.',
          '«\u00A0Toujours là\u00A0» enregistre une date sur le coin, mais pas qui l’a confirmé. Nous tenons un registre des actions de modération.',
        ],
      },
      {
        heading: 'Votre position',
        paragraphs: [
          'Si vous l’autorisez, l’application utilise votre position pour centrer la carte et calculer les distances. Pour trouver des coins et des lieux, elle nous envoie la zone affichée, le texte recherché et, pour une recherche à proximité, votre position. Nous les utilisons pour répondre, sans les conserver ni les journaliser.',
        ],
      },
      {
        heading: 'Codes, limites et journaux',
        paragraphs: [
          'Un code est conservé sous forme d’empreinte et reste valable {{signInCodeLifetimeMinutes}} minutes. Pour limiter les abus, nous comptons les requêtes par empreinte d’adresse IP, d’adresse e-mail, de numéro et d’identifiant de compte. Ces compteurs expirent en un jour au plus.',
          'Le journal du serveur note le type de requête, son heure, sa durée et son résultat, sans adresse IP.',
        ],
      },
      {
        heading: 'Sur votre téléphone',
        paragraphs: [
          'L’application garde les coins chargés, les vôtres et vos favoris, pour que vous puissiez les voir hors ligne pendant 7 jours. Elle garde aussi votre connexion, votre profil, vos réglages, les auteurs bloqués, les photos vues et les coins inachevés avec leur position et leurs photos. La déconnexion efface tout cela, sauf vos réglages.',
        ],
      },
      {
        heading: 'Autres entreprises',
        paragraphs: [
          'La carte de l’application est Google Maps. Google reçoit votre adresse IP, des informations sur votre appareil et les zones consultées, selon ses propres règles de confidentialité. «\u00A0Itinéraire\u00A0» ouvre une application de cartes avec la position du coin.',
          'Notre prestataire d’e-mail ou de SMS reçoit votre adresse ou votre numéro pour acheminer nos messages.',
        ],
      },
      {
        heading: 'Supprimer vos données',
        paragraphs: [
          'Supprimer un coin efface son texte, sa position et ses photos. Son identifiant, son type, ses caractéristiques et ses dates subsistent, liés à votre compte, sans être affichés.',
          'Supprimer votre compte, dans l’application ou sur ce site, fait de même pour tous vos coins, les dissocie de vous, tout comme le registre de modération, et efface le reste de votre compte. Le téléphone d’autres personnes peut afficher la copie d’un coin pendant 7 jours au plus, et les sauvegardes gardent les données jusqu’à leur remplacement.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          'Pour obtenir une copie de vos données, les corriger ou vous opposer à leur utilisation, écrivez à {{contactEmail}}. Vous pouvez aussi saisir votre autorité de protection des données.',
        ],
      },
    ],
  },
};
