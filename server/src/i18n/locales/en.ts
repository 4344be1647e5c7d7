import { SPOT_LABELS } from '@gingham/contract';

import { englishLegalTexts } from '../legal/en.ts';

export const en = {
  ...englishLegalTexts,
  layout: {
    tagline: 'The picnic spot finder',
    terms: 'Terms',
    privacy: 'Privacy notice',
    deleteAccount: 'Delete account',
    contact: 'Contact',
  },
  ...SPOT_LABELS.en,
  spotPage: {
    labels: {
      photos: 'Photos',
      around: 'Around this spot',
      straightLine: 'Distances are in a straight line.',
      directions: 'Directions',
      openInApp: 'Open in Gingham',
    },
    photoAlt: 'Photo {{number}} of {{total}}',
    added: 'Added {{date}}',
    confirmed: 'Confirmed {{date}}',
  },
  errorPage: {
    spotNotFound: {
      title: 'This spot isn’t available',
      text: 'It may have been removed, or the link may be incomplete. There are more spots in the Gingham app.',
    },
    failure: {
      title: 'Something went wrong',
      text: 'We couldn’t load this page. Please try again in a moment.',
    },
    openApp: 'Open Gingham',
    retry: 'Try again',
  },
  deletionPage: {
    labels: {
      title: 'Delete your account',
      warning:
        'This removes your account, spots, photos, favourites and reports. It can’t be undone.',
      intro: 'We’ll email you a code to check that the account is yours.',
      email: 'Email',
      sendCode: 'Send me a code',
      phoneHint:
        'Signed in with a phone number? Delete your account under Profile in the app, or contact us.',
      code: 'Code',
      confirm: 'Delete my account',
      resendCode: 'Get a new code',
    },
    codeSent: 'Enter the code that we sent to {{email}}.',
    errors: {
      email: 'Enter an email address, such as you@example.com.',
      codeFormat: 'Enter the six digits from the email.',
      invalid_code: 'That code is wrong or has expired. Check it, or get a new one.',
      rate_limited: 'Too many tries. Please try again later.',
      delivery_failed: 'We couldn’t send the email. Please try again in a moment.',
      failure: 'Something went wrong. Please try again in a moment.',
    },
    deleted: {
      title: 'Your account is deleted',
      text: 'Your spots and photos were removed with it. Thank you for having been part of Gingham.',
    },
    noAccount: {
      title: 'No account uses this address',
      text: 'There was nothing to delete. You may have signed in with another address.',
    },
  },
  mail: {
    signIn: {
      subject: '{{code}} is your Gingham sign-in code',
      title: 'Your sign-in code',
      instruction: 'Enter this code in the Gingham app.',
    },
    deleteAccount: {
      subject: '{{code}} is the code to delete your Gingham account',
      title: 'Delete your account?',
      instruction:
        'Enter this code on the deletion page to remove your account, spots and photos for good.',
    },
    codeExpiry:
      'It works once, for {{minutes}} minutes. If you didn’t ask for it, ignore this email.',
    codeWarning: 'Never share it.',
    spotHidden: {
      subject: 'A spot was hidden after reports',
      body: 'This spot is hidden until a moderator reviews it:',
      instruction:
        'To review it, open the moderation queue under Profile in the app. You get this email because you are a moderator.',
    },
  },
};

export type Translation = typeof en;
