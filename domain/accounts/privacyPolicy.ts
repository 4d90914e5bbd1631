/** The pages that the server renders itself, for the app stores to link to. */
export const PAGE_PATHS = { privacy: '/privacy', deleteAccount: '/delete-account' } as const;

export type PagePath = (typeof PAGE_PATHS)[keyof typeof PAGE_PATHS];

export const DELETION_SECTION = {
  title: 'When you delete your account',
  facts: [
    {
      id: 'deletion',
      title: 'Gone at once',
      text: 'The account and everything in it leave our server straight away. This can’t be undone, so export anything that you want to keep first.',
    },
    {
      id: 'otherDevices',
      title: 'Your devices follow',
      text: 'Each one removes its own copy when it next reaches the server, or asks you if it can’t be sure.',
    },
    {
      id: 'backups',
      title: 'What can remain',
      text: 'Files that you exported, and earlier backups of the server until they are replaced.',
    },
  ],
} as const;

/** The text of both the About screen and the privacy page. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What is stored',
    facts: [
      {
        id: 'device',
        title: 'On your device',
        text: 'A copy of everything you plan and write, so that Waylight works offline. Signing out removes it.',
      },
      {
        id: 'deviceCalendars',
        title: 'Your phone’s calendars',
        text: 'If you choose to show them, your phone remembers which. Their events are only read: never changed, copied or sent anywhere.',
      },
      {
        id: 'account',
        title: 'In your account',
        text: 'Your e-mail address, settings, plans and diary, until you delete them. You can change or export them at any time. Your password is kept only in a form that can’t be read back.',
      },
      {
        id: 'security',
        title: 'To keep strangers out',
        text: 'When each sign-in was last used, and a scrambled form of the network addresses it came from. Both go after 90 days without use.',
      },
    ],
  },
  {
    title: 'What is sent',
    facts: [
      {
        id: 'sync',
        title: 'Your changes',
        text: 'They go to our server and on to your other devices, encrypted on the way. The server itself can read them.',
      },
      {
        id: 'mail',
        title: 'E-mails about your account',
        text: 'Codes to confirm your address or reset your password, and a note when your address changes. They pass through our mail provider.',
      },
      {
        id: 'crashReports',
        title: 'Crash reports',
        text: 'If the phone app fails, it may tell Bugsnag where in the code, in which version for iOS or Android, and for which account. Never anything you typed.',
      },
      {
        id: 'tracking',
        title: 'Nothing else',
        text: 'No adverts, no tracking and no usage statistics.',
      },
    ],
  },
  DELETION_SECTION,
] as const;

export type PrivacySection = (typeof PRIVACY_SECTIONS)[number];
