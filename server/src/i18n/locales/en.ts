export const en = {
  mail: {
    signIn: { subject: '{{code}} is your Gingham sign-in code' },
    deleteAccount: { subject: '{{code}} is the code to delete your Gingham account' },
    codeExpiry:
      'It works once, for {{minutes}} minutes. If you didn’t ask for it, ignore this email.',
    spotHidden: {
      subject: 'A spot was hidden after reports',
      body: '“{{title}}” is hidden until a moderator reviews it in the moderation queue.',
    },
  },
};
