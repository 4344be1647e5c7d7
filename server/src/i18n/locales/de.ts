// Model-written translation.
import { SPOT_LABELS } from '@gingham/contract';

import { germanLegalTexts } from '../legal/de.ts';
import type { Translation } from './en.ts';

export const de: Translation = {
  ...germanLegalTexts,
  layout: {
    tagline: 'Finde deinen Picknickplatz',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    deleteAccount: 'Konto löschen',
    contact: 'Kontakt',
  },
  ...SPOT_LABELS.de,
  spotPage: {
    labels: {
      photos: 'Fotos',
      around: 'Rund um diesen Platz',
      straightLine: 'Entfernungen in Luftlinie.',
      directions: 'Route',
      openInApp: 'In Gingham öffnen',
    },
    photoAlt: 'Foto {{number}} von {{total}}',
    added: 'Hinzugefügt am {{date}}',
    confirmed: 'Bestätigt am {{date}}',
  },
  errorPage: {
    spotNotFound: {
      title: 'Dieser Platz ist nicht verfügbar',
      text: 'Vielleicht wurde er entfernt oder der Link ist unvollständig. In der Gingham-App findest du weitere Plätze.',
    },
    failure: {
      title: 'Etwas ist schiefgelaufen',
      text: 'Wir konnten diese Seite nicht laden. Bitte versuche es gleich noch einmal.',
    },
    openApp: 'Gingham öffnen',
    retry: 'Erneut versuchen',
  },
  deletionPage: {
    labels: {
      title: 'Konto löschen',
      warning:
        'Damit entfernst du dein Konto, deine Plätze, Fotos, Favoriten und Meldungen. Das lässt sich nicht rückgängig machen.',
      intro: 'Wir schicken dir einen Code per E-Mail, um zu prüfen, ob das Konto dir gehört.',
      email: 'E-Mail',
      sendCode: 'Code senden',
      phoneHint:
        'Mit einer Telefonnummer angemeldet? Lösche dein Konto in der App unter Profil oder schreib uns.',
      code: 'Code',
      confirm: 'Mein Konto löschen',
      resendCode: 'Neuen Code anfordern',
    },
    codeSent: 'Gib den Code ein, den wir an {{email}} geschickt haben.',
    errors: {
      email: 'Gib eine E-Mail-Adresse ein, zum Beispiel du@example.com.',
      codeFormat: 'Gib die sechs Ziffern aus der E-Mail ein.',
      invalid_code: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
      rate_limited: 'Zu viele Versuche. Bitte versuche es später noch einmal.',
      delivery_failed: 'Wir konnten die E-Mail nicht senden. Bitte versuche es gleich noch einmal.',
      failure: 'Etwas ist schiefgelaufen. Bitte versuche es gleich noch einmal.',
    },
    deleted: {
      title: 'Dein Konto ist gelöscht',
      text: 'Deine Plätze und Fotos wurden mit entfernt. Danke, dass du bei Gingham dabei warst.',
    },
    noAccount: {
      title: 'Kein Konto mit dieser Adresse',
      text: 'Es gab nichts zu löschen. Vielleicht hast du dich mit einer anderen Adresse angemeldet.',
    },
  },
  mail: {
    signIn: {
      subject: '{{code}} ist dein Code für die Anmeldung bei Gingham',
      title: 'Dein Anmeldecode',
      instruction: 'Gib diesen Code in der Gingham-App ein.',
    },
    deleteAccount: {
      subject: '{{code}} ist der Code zum Löschen deines Gingham-Kontos',
      title: 'Konto löschen?',
      instruction:
        'Gib diesen Code auf der Löschseite ein, um dein Konto, deine Plätze und Fotos endgültig zu entfernen.',
    },
    codeExpiry:
      'Er gilt einmal und {{minutes}} Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
    codeWarning: 'Gib ihn niemals weiter.',
    spotHidden: {
      subject: 'Ein Platz wurde nach Meldungen ausgeblendet',
      body: 'Dieser Platz bleibt ausgeblendet, bis die Moderation ihn geprüft hat:',
      instruction:
        'Öffne zum Prüfen in der App unter Profil die Moderation. Du erhältst diese E-Mail, weil du zum Moderationsteam gehörst.',
    },
  },
};
