// Model-written translation.
export const germanLegalTexts = {
  terms: {
    title: 'Nutzungsbedingungen',
    summary:
      'Gingham ist eine gemeinsame Karte mit Plätzen zum Sitzen, Essen und Ausruhen im Freien. Mit der Nutzung akzeptierst du diese Bedingungen.',
    sections: [
      {
        heading: 'Dein Konto',
        paragraphs: [
          'Stöbern kannst du ohne Konto. Du brauchst eines, um Plätze hinzuzufügen, Favoriten zu speichern und Meldungen zu senden. Behalte deine Codes und dein Passwort für dich. Du kannst dein Konto jederzeit löschen, in der App oder auf dieser Website.',
        ],
      },
      {
        heading: 'Was du hinzufügst',
        paragraphs: [
          'Füge nur echte, öffentlich zugängliche Orte hinzu und nur Texte und Fotos, die du teilen darfst.',
          'Sie gehören weiter dir. Du erlaubst uns, sie zu speichern, zu verkleinern und allen mit deinem Anzeigenamen zu zeigen, bis du sie löschst.',
          'Du erlaubst uns außerdem, die Fakten zu einem Platz (Art, Name, Position und Merkmale) unter der Open Database License zu veröffentlichen. Beschreibung, Fotos und dein Name gehören nicht dazu. Bereits weitergegebene Kopien lassen sich nicht zurückholen.',
        ],
      },
      {
        heading: 'Was nicht erlaubt ist',
        paragraphs: [
          'Wir dulden keine rechtswidrigen, hasserfüllten, sexuellen, gewalttätigen oder belästigenden Inhalte. Veröffentliche keine Werbung, keine persönlichen Angaben und keine Fotos, auf denen Menschen ohne ihre Zustimmung erkennbar sind. Sende keine falschen Meldungen und störe den Dienst nicht.',
        ],
      },
      {
        heading: 'Meldungen und Moderation',
        paragraphs: [
          'Du kannst Plätze anderer melden und die Person dahinter blockieren. Ein Platz mit {{reportsToHideSpot}} offenen Meldungen wird automatisch ausgeblendet, bis die Moderation ihn geprüft hat.',
          'Die Moderation kann Plätze ausblenden und Konten sperren. Wenn du eine Entscheidung für falsch hältst, schreib uns.',
        ],
      },
      {
        heading: 'Urteile selbst',
        paragraphs: [
          'Die Plätze stammen von anderen und werden von uns nicht geprüft. Ein Ort kann verschwunden, geschlossen oder schlechter zugänglich sein als beschrieben, und Wasser ist nicht immer trinkbar. Beachte die Schilder vor Ort. Gingham wird ohne Gewähr bereitgestellt, soweit das Gesetz es zulässt.',
        ],
      },
      {
        heading: 'Daten von anderen',
        paragraphs: [
          'Importierte Plätze und Parks: © OpenStreetMap-Mitwirkende, unter der Open Database License. Ortsnamen stammen von GeoNames, unter CC BY 4.0. Die Karte in der App kommt von Google; für sie gelten die Bedingungen von Google Maps.',
          'Eine Kopie der Platzdaten unter der Open Database License erhältst du auf Anfrage kostenlos von {{contactEmail}}.',
        ],
      },
      {
        heading: 'Kontakt',
        paragraphs: ['Bei Fragen oder Beschwerden schreib an {{contactEmail}}.'],
      },
    ],
  },
  privacy: {
    title: 'Datenschutzhinweise',
    summary:
      'Gingham speichert keinen Standortverlauf, zeigt keine Werbung und betreibt keine eigene Nutzungsanalyse. Diese Website setzt keine Cookies.',
    sections: [
      {
        heading: 'Dein Konto',
        paragraphs: [
          'Wir speichern deine E-Mail-Adresse oder Telefonnummer, Anzeigenamen, Sprache und Rolle, wann das Konto erstellt wurde und, falls es gesperrt ist, seit wann. Ein Passwort speichern wir, wenn du eines festlegst, nur als Hash.',
          'Zu jeder Anmeldung speichern wir ein gehashtes Token, ob du Code oder Passwort genutzt hast und wann es erstellt und zuletzt verwendet wurde. Es endet mit der Abmeldung oder nach 90 Tagen ohne Nutzung.',
        ],
      },
      {
        heading: 'Was alle sehen können',
        paragraphs: [
          'Deine Plätze sind öffentlich: Position, Art, Text, Merkmale, Fotos und Datumsangaben, mit deinem Anzeigenamen und einer zufälligen Konto-ID. Standort- und Kameradaten entfernen wir aus Fotos. Deine E-Mail-Adresse und Telefonnummer werden anderen nie gezeigt.',
        ],
      },
      {
        heading: 'Was nicht öffentlich ist',
        paragraphs: [
          'Wir speichern deine Favoriten, die von dir blockierten Personen und deine Meldungen, jeweils mit Datum. Die Moderation sieht Grund und Kommentar einer Meldung; wer den Platz eingetragen hat, sieht den Grund. Beide erfahren nicht, von wem sie stammt.',
          '„Noch da“ speichert ein Datum am Platz, aber nicht, wer ihn bestätigt hat. Die Aktionen der Moderation protokollieren wir.',
        ],
      },
      {
        heading: 'Dein Standort',
        paragraphs: [
          'Wenn du es erlaubst, nutzt die App deine Position, um die Karte zu zentrieren und Entfernungen zu berechnen. Um Plätze und Orte zu finden, sendet sie uns den Kartenausschnitt, deinen Suchtext und bei einer Umkreissuche deine Position. Wir nutzen das für die Antwort und speichern oder protokollieren es nicht.',
        ],
      },
      {
        heading: 'Codes, Limits und Protokolle',
        paragraphs: [
          'Ein Code wird als Hash gespeichert und gilt {{signInCodeLifetimeMinutes}} Minuten. Gegen Missbrauch zählen wir Anfragen unter Hashes von IP-Adressen, E-Mail-Adressen, Telefonnummern und Konto-IDs. Diese Zähler laufen innerhalb eines Tages ab.',
          'Das Protokoll des Servers enthält Art, Zeitpunkt, Dauer und Ergebnis einer Anfrage, ohne IP-Adressen.',
        ],
      },
      {
        heading: 'Auf deinem Telefon',
        paragraphs: [
          'Die App speichert geladene Plätze, deine eigenen und deine Favoriten, damit du sie 7 Tage lang offline sehen kannst. Außerdem speichert sie Anmeldung, Profil, Einstellungen, blockierte Personen, angesehene Fotos und unfertige Plätze samt Position und Fotos. Beim Abmelden wird all das bis auf die Einstellungen entfernt.',
        ],
      },
      {
        heading: 'Andere Unternehmen',
        paragraphs: [
          'Die Karte in der App ist Google Maps. Google erhält deine IP-Adresse, Angaben zu deinem Gerät und die angesehenen Kartenausschnitte, nach seiner eigenen Datenschutzerklärung. „Route“ öffnet eine Karten-App mit der Position des Platzes.',
          'Unser E-Mail- oder SMS-Anbieter erhält deine Adresse oder Nummer, um unsere Nachrichten zuzustellen.',
        ],
      },
      {
        heading: 'Deine Daten löschen',
        paragraphs: [
          'Wenn du einen Platz löschst, werden Text, Position und Fotos entfernt. ID, Art, Merkmale und Datumsangaben bleiben mit deinem Konto verknüpft gespeichert, werden aber nicht mehr gezeigt.',
          'Wenn du dein Konto löschst, in der App oder auf dieser Website, geschieht das mit all deinen Plätzen. Sie und das Moderationsprotokoll werden von dir getrennt, alles Übrige in deinem Konto wird gelöscht. Telefone anderer können die Kopie eines Platzes bis zu 7 Tage lang zeigen, und Sicherungen enthalten Daten, bis sie ersetzt werden.',
        ],
      },
      {
        heading: 'Deine Rechte',
        paragraphs: [
          'Für eine Kopie deiner Daten, eine Berichtigung oder einen Widerspruch schreib an {{contactEmail}}. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
        ],
      },
    ],
  },
};
