export const settings = {
  title: 'Settings',
  saveFailed: 'Couldn’t save this setting',
  unreadable: {
    title: 'Can’t read your saved settings',
    message:
      'Until you replace them with those below, Rowbeam starts locked and shares nothing.',
    replace: 'Replace',
  },
  theme: { label: 'Theme', system: 'System', dark: 'Dark', light: 'Light' },
  lock: {
    label: 'Security',
    title: 'App lock',
    footer:
      'Asks for your face, fingerprint or device passcode each time you open Rowbeam.',
    needsPasscode: 'Set up a passcode or fingerprint on this device first',
    enableReason: 'Turn on the app lock',
    notEnabled: 'App lock wasn’t turned on',
    paused: 'App lock is paused: this device has no passcode',
    locked: 'Rowbeam is locked',
    lockedMessage: 'Use your face, fingerprint or device passcode.',
    unlock: 'Unlock',
    unlockReason: 'Unlock Rowbeam',
  },
  ai: {
    label: 'Sharing',
    title: 'Allow the AI assistant',
    footer:
      'Sends your questions and table structure to OpenAI, never your rows. When this is off, Ask requests permission before it sends anything.',
  },
  usage: {
    title: 'Share usage data',
    footer:
      'Counts which features are used. It includes no account, SQL, table names or credentials.',
  },
  about: { label: 'About', version: 'Version' },
  privacy: {
    title: 'Privacy',
    heading: 'What goes where',
    summary:
      'Rowbeam connects straight to your database. Your passwords and rows never reach us or the AI.',
    credentials: {
      title: 'Connections, passwords and keys',
      destination: 'Your devices',
      message:
        'They’re kept in this device’s keystore and used only to sign in to your servers. iCloud Keychain or Android’s backup can copy them to your other devices, end-to-end encrypted.',
    },
    rows: {
      title: 'Rows and query results',
      destination: 'This device and your database',
      message:
        'They travel directly between the two, through SSH or TLS if you turn those on. They aren’t saved unless you copy or export them.',
    },
    localData: {
      title: 'Dashboards, diagrams and history',
      destination: 'This device',
      message:
        'They’re stored here with a copy of your table structure. Deleting a connection deletes them too.',
    },
    questions: {
      title: 'Questions and table structure',
      destination: 'Rowbeam and OpenAI, if you allow',
      message:
        'Ask sends your question as you typed it, with table and column names, types (including ENUM and SET options) and keys. A follow-up adds earlier questions and the AI’s SQL; a fix adds the error’s number and position. We don’t store this text. OpenAI may keep it for 30 days to detect abuse, under a coded ID instead of your email.',
    },
    account: {
      title: 'Email, credits and purchases',
      destination: 'Rowbeam, if you sign in',
      message:
        'We keep them until you delete your account. Apple or Google takes the payment, so we never see your card. To limit abuse, we also count recent requests from each network address.',
    },
    usage: {
      title: 'Usage data',
      destination: 'Rowbeam, if you turn it on',
      message:
        'Only the names of actions, such as “table opened”, with no account or device identifier. We store them as daily totals.',
    },
  },
} as const;
