// Model-written translation.
import { SPOT_LABELS } from '@gingham/contract';

import { frenchLegalTexts } from '../legal/fr.ts';
import type { Translation } from './en.ts';

export const fr: Translation = {
  ...frenchLegalTexts,
  layout: {
    tagline: 'Trouvez votre coin pique-nique',
    terms: 'Conditions',
    privacy: 'Confidentialité',
    deleteAccount: 'Supprimer le compte',
    contact: 'Contact',
  },
  ...SPOT_LABELS.fr,
  spotPage: {
    labels: {
      photos: 'Photos',
      around: 'Autour de ce coin',
      straightLine: 'Distances à vol d’oiseau.',
      directions: 'Itinéraire',
      openInApp: 'Ouvrir dans Gingham',
    },
    photoAlt: 'Photo {{number}} sur {{total}}',
    added: 'Ajouté le {{date}}',
    confirmed: 'Confirmé le {{date}}',
  },
  errorPage: {
    spotNotFound: {
      title: 'Ce coin n’est pas disponible',
      text: 'Il a peut-être été retiré, ou le lien est incomplet. D’autres coins vous attendent dans l’application Gingham.',
    },
    failure: {
      title: 'Une erreur est survenue',
      text: 'Impossible de charger cette page. Réessayez dans un instant.',
    },
    openApp: 'Ouvrir Gingham',
    retry: 'Réessayer',
  },
  deletionPage: {
    labels: {
      title: 'Supprimer votre compte',
      warning:
        'Votre compte, vos coins, photos, favoris et signalements seront supprimés. Cette action est irréversible.',
      intro: 'Nous vous envoyons un code par e-mail pour vérifier que ce compte est le vôtre.',
      email: 'E-mail',
      sendCode: 'Recevoir un code',
      phoneHint:
        'Vous utilisez un numéro de téléphone\u00A0? Supprimez votre compte depuis Profil dans l’application, ou contactez-nous.',
      code: 'Code',
      confirm: 'Supprimer mon compte',
      resendCode: 'Demander un nouveau code',
    },
    codeSent: 'Saisissez le code envoyé à {{email}}.',
    errors: {
      email: 'Saisissez une adresse e-mail, par exemple vous@example.com.',
      codeFormat: 'Saisissez les six chiffres reçus par e-mail.',
      invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
      rate_limited: 'Trop de tentatives. Réessayez plus tard.',
      delivery_failed: 'Impossible d’envoyer l’e-mail. Réessayez dans un instant.',
      failure: 'Une erreur est survenue. Réessayez dans un instant.',
    },
    deleted: {
      title: 'Votre compte est supprimé',
      text: 'Vos coins et vos photos ont été supprimés avec lui. Merci d’avoir fait partie de Gingham.',
    },
    noAccount: {
      title: 'Aucun compte n’utilise cette adresse',
      text: 'Il n’y avait rien à supprimer. Votre compte utilise peut-être une autre adresse.',
    },
  },
  mail: {
    signIn: {
      subject: '{{code}} est votre code de connexion Gingham',
      title: 'Votre code de connexion',
      instruction: 'Saisissez ce code dans l’application Gingham.',
    },
    deleteAccount: {
      subject: '{{code}} est le code pour supprimer votre compte Gingham',
      title: 'Supprimer votre compte\u00A0?',
      instruction:
        'Saisissez ce code sur la page de suppression pour effacer définitivement votre compte, vos coins et vos photos.',
    },
    codeExpiry:
      'Il est valable une fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
    codeWarning: 'Ne le communiquez jamais.',
    spotHidden: {
      subject: 'Un coin a été masqué après des signalements',
      body: 'Ce coin reste masqué jusqu’à son examen par la modération\u00A0:',
      instruction:
        'Pour l’examiner, ouvrez la file de modération depuis Profil dans l’application. Vous recevez cet e-mail car vous faites partie de la modération.',
    },
  },
};
