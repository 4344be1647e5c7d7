// The privacy notice describes database/schema/ and the app's storage: change them together.
export const englishLegalTexts = {
  terms: {
    title: 'Terms of use',
    summary:
      'Gingham is a shared map of places to sit, eat and rest outdoors. By using it you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You can browse without an account. You need one to add spots, keep favourites and send reports. Keep your codes and password to yourself. You can delete your account at any time, in the app or on this site.',
        ],
      },
      {
        heading: 'What you add',
        paragraphs: [
          'Add only real places that are open to the public, and only text and photos that you have the right to share.',
          'They stay yours. You allow us to store and resize them and to show them to anyone, with your display name, until you delete them.',
          'You also allow us to publish a spot’s facts (its type, name, position and attributes) under the Open Database License. That excludes its description, photos and author. Copies that were already handed out can’t be recalled.',
        ],
      },
      {
        heading: 'What isn’t allowed',
        paragraphs: [
          'We don’t tolerate unlawful, hateful, sexual, violent or harassing content. Don’t post advertising, personal details, or photos in which people can be recognised without their consent. Don’t send false reports or disrupt the service.',
        ],
      },
      {
        heading: 'Reports and moderation',
        paragraphs: [
          'You can report another person’s spot and block its author. A spot with {{reportsToHideSpot}} open reports is hidden automatically until a moderator reviews it.',
          'Moderators can hide spots and suspend accounts. If you think a decision was wrong, write to us.',
        ],
      },
      {
        heading: 'Use your own judgement',
        paragraphs: [
          'Spots come from other people and aren’t checked by us. A place may be gone, closed or less accessible than described, and water may not be safe to drink. Follow local signs. Gingham is provided as it is, without warranty, as far as the law allows.',
        ],
      },
      {
        heading: 'Data from others',
        paragraphs: [
          'Imported spots and parks are © OpenStreetMap contributors, under the Open Database License. Town names come from GeoNames, under CC BY 4.0. The map in the app is provided by Google, and the Google Maps terms apply to it.',
          'A copy of the spot data under the Open Database License is free on request from {{contactEmail}}.',
        ],
      },
      {
        heading: 'Contact',
        paragraphs: ['For questions or complaints, write to {{contactEmail}}.'],
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    summary:
      'Gingham keeps no location history, shows no adverts and has no analytics of its own. This site sets no cookies.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'We store your email address or phone number, display name, language and role, when the account was created and, if it is suspended, since when. A password, if you set one, is stored only as a hash.',
          'For each sign-in we store a hashed token, whether you used a code or a password, and when it was created and last used. It ends when you sign out, or after 90 days without use.',
        ],
      },
      {
        heading: 'What anyone can see',
        paragraphs: [
          'The spots that you add are public: their position, type, text, attributes, photos and dates, with your display name and a random account id. We remove location and camera details from photos. Your email address and phone number are never shown to other users.',
        ],
      },
      {
        heading: 'What isn’t public',
        paragraphs: [
          'We store your favourites, the authors you block and your reports, each with its date. Moderators see a report’s reason and comment, and the spot’s author sees the reason. Neither is told who sent it.',
          '“Still here” stores a date on the spot, and not who confirmed it. We keep a record of what moderators do.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'If you allow it, the app uses your position to centre the map and work out distances. To find spots and places, it sends us the map area, your search text and, for a nearby search, your position. We use them to answer, and neither store nor log them.',
        ],
      },
      {
        heading: 'Codes, limits and logs',
        paragraphs: [
          'A code is stored as a hash and works for {{signInCodeLifetimeMinutes}} minutes. To limit abuse, we count requests under hashes of IP addresses, email addresses, phone numbers and account ids. These counters expire within a day.',
          'The server’s log records the kind of request, its time, duration and result, without IP addresses.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app keeps the spots that you have loaded, your own and your favourites, so that you can see them offline for 7 days. It also keeps your sign-in, profile, settings, blocked authors, viewed photos and unfinished spots with their pins and photos. Signing out removes all of this except your settings.',
        ],
      },
      {
        heading: 'Other companies',
        paragraphs: [
          'The map in the app is Google Maps. Google receives your IP address, details of your device and the map areas that you view, under its own privacy policy. Directions opens a maps app with the spot’s position.',
          'Our email or SMS provider receives your address or number to deliver our messages.',
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          'Deleting a spot erases its text, position and photos. Its id, type, attributes and dates remain, linked to your account, and are no longer shown.',
          'Deleting your account, in the app or on this site, does that to all your spots, unlinks them and the moderation record from you, and erases everything else in your account. Other people’s phones can show a saved copy of a spot for up to 7 days, and backups keep data until they are replaced.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'To get a copy of your data, correct it or object to its use, write to {{contactEmail}}. You can also complain to your data protection authority.',
        ],
      },
    ],
  },
};
