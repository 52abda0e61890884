export const account = {
  email: {
    rowLabel: '{{email}}, change e-mail',
    title: 'Change e-mail',
    subtitle: 'You sign in with {{email}}. Choose an address that you will still have in a few years.',
    label: 'New e-mail',
    footnote:
      'We send a code to the new address and a notice to the old one. Files that are already sealed keep the address they were sealed with.',
    unchanged: 'This is already your address.',
    offline: 'Connect to change your address.',
    codeFootnote: 'If this address already has an account, the e-mail says so and holds no code.',
    confirm: 'Use this address',
    changed: 'Your e-mail address is changed.',
    discard: {
      title: 'Leave without changing it?',
      message: 'Your address stays {{email}}.',
    },
  },
  passkeys: {
    title: 'Passkeys',
    subtitle: 'Sign in with your face, fingerprint or screen lock, without waiting for a code.',
    signIn: 'Sign in with a passkey',
    add: 'Add a passkey',
    added: 'Passkey added.',
    unnamed: 'Passkey',
    addedOn: 'Added {{date}}',
    lastUsedOn: 'Last used {{date}}',
    notBackedUp: 'On one device only',
    remove: 'Remove {{name}}, added {{date}}',
    removed: 'Passkey removed.',
    removal: {
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. Your password manager may list it until you delete it there too.',
    },
    footnote: 'You can always sign in with an e-mail code too. Handseal never sees your face or fingerprint.',
    empty: {
      title: 'No passkeys yet',
      message: 'A passkey gets you back to your evidence even if you lose your e-mail address.',
    },
    offline: 'Connect to add or remove a passkey.',
    notLoaded: 'Passkeys did not load',
    offer: {
      title: 'Keep access to this file',
      message: 'You may need it in years. A passkey signs you in even if you lose your e-mail address.',
    },
  },
} as const;
