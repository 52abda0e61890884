export const settings = {
  title: 'Settings',
  account: 'Account',
  credits: {
    products: { home: 'Home · {{date}}', vehicle: 'Vehicle · {{date}}', pack3: '3-pack · {{date}}' },
    availablePack: '3-pack · home or vehicle',
    remainingCount_one: '{{count}} left',
    remainingCount_other: '{{count}} left',
    used: 'Used',
    refunded: 'Refunded',
    pendingPurchase: 'Your latest purchase',
    showAll: 'Show all purchases',
    buy: 'Buy or restore credits',
  },
  location: { title: 'Location for new files', ask: 'Ask', on: 'On', off: 'Off' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'System' },
  preferenceNotSaved: 'This choice could not be saved. It lasts until you close Handseal.',
  help: 'Help',
  signOut: {
    action: 'Sign out',
    unsentTitle: 'Some of your work is not sent yet',
    unsentMessage:
      'Unsent photos and changes stay on this phone. They upload the next time you sign in here with {{email}}.',
  },
  legalNotice:
    'Handseal is not legal advice. It helps you build your own evidence. No ads, no trackers. Your files are stored encrypted and never shared.',
  deleteAccount: {
    title: 'Delete account',
    subtitle: 'This cannot be undone. Save any reports you still need first.',
    losses: 'You will lose',
    account: 'Your account, on every phone',
    files_one: '{{count}} file and all its photos',
    files_other: '{{count}} files and all their photos',
    unloadedFiles: 'All your files and their photos',
    credits_one: '{{count}} unused credit',
    credits_other: '{{count}} unused credits',
    export_one: 'Save your sealed file first',
    export_other: 'Save your {{count}} sealed files first',
    confirmationLabel: 'Type {{word}} to confirm',
    offline: { message: 'Connect to delete your account.' },
    failed: 'The deletion did not go through',
    deleted: 'Your account has been deleted.',
  },
  sealedFiles: {
    title: 'Sealed files',
    subtitle:
      'Save the evidence archive of each file you may need. It can still be checked after your account is gone.',
    empty: 'You have no sealed files',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    steps: {
      photograph: {
        title: 'Photograph',
        text: 'A checklist leads you through the home or round the vehicle, with or without a connection.',
      },
      seal: {
        title: 'Seal',
        text: 'Our server checks each photo’s fingerprint, then signs and timestamps the whole file.',
      },
      share: {
        title: 'Share',
        text: 'Send the PDF report to the other party. Anyone can check it, without an account.',
      },
    },
    stepsTitle: 'How it works',
    claimsTitle: 'What a seal proves',
  },
  faq: {
    title: 'FAQ',
    entries: {
      proof: {
        question: 'What does a seal prove?',
        answer:
          'That the photos and entries in a file have existed unchanged since our server’s timestamp. It does not prove when or where a photo was taken, who signed, or that a claim is true.',
      },
      timing: {
        question: 'When should I seal?',
        answer:
          'On the day of the handover, once every photo has uploaded. The seal carries the time at which you seal, so a late seal says less about the handover.',
      },
      price: {
        question: 'What does it cost?',
        answer:
          'Taking photos is free. Sealing a file uses one credit, which is a one-time purchase: for a home, for a vehicle, or a 3-pack that fits either. There is no subscription. If sealing fails, you keep the credit.',
      },
      offline: {
        question: 'Does it work without a connection?',
        answer:
          'Yes. Photos are saved on your phone and upload by themselves when you are back online. You need a connection to sign in, buy a credit and seal.',
      },
      changes: {
        question: 'Can I change a sealed file?',
        answer:
          'No. Nobody can change it without breaking the seal, not even us. If you find something afterwards, open the file and add a later finding, which is sealed with its own credit.',
      },
      verification: {
        question: 'How does the other party check my report?',
        answer:
          'They scan the code on its first page, then give the PDF to the page that opens. They need no account and no app. The evidence archive lets them check the original photos too.',
      },
      mismatch: {
        question: 'Why does a photo say “Mismatch”?',
        answer:
          'What reached our server differs from what your phone saved, so the server did not keep it. Upload the original again, or retake the photo.',
      },
      newPhone: {
        question: 'What if I lose or replace my phone?',
        answer:
          'Sign in with the same e-mail address, or with a passkey, to get your files and credits back. Photos that had not uploaded yet exist only on the old phone.',
      },
      court: {
        question: 'Will a court or deposit scheme accept it?',
        answer:
          'That is their decision, and Handseal is not legal advice. The timestamp comes from our clock and is not a qualified timestamp under eIDAS. Keep any handover form that your contract or local law requires.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'No ads, no trackers. Your files are never shared unless you share them.',
    sections: {
      storage: {
        title: 'What we store',
        text: 'Your e-mail address, the public key of each passkey, your files with their photos, notes, names and signatures, and a record of your purchases. The app store takes the payment, so we never see your card.',
      },
      encryption: {
        title: 'Encryption',
        text: 'Photos and reports are stored encrypted, with a separate key for each file. Our server holds the keys, because it has to check your photos and make your report.',
      },
      location: {
        title: 'Location',
        text: 'Handseal reads your location only when you take a photo, and only for a file where you chose to attach it. The coordinates then appear in the report.',
      },
      phone: {
        title: 'On this phone',
        text: 'Photos stay inside Handseal and never enter your gallery. Each original is removed once our server has verified it. Smaller copies and the reports you opened stay for offline use.',
      },
      sharing: {
        title: 'What others see',
        text: 'A report or archive that you send shows the whole file and your e-mail address. Its code alone reveals only the seal, its time and the number of photos.',
      },
      crashes: {
        title: 'Crash reports',
        text: 'If the app fails, it sends a technical report to Sentry, our crash reporting provider. The report holds no photos, no location and nothing you typed.',
      },
      deletion: {
        title: 'Deleting',
        text: 'You can delete a file or your whole account at any time, which removes its photos and records from our server. Copies that you have already sent stay with their recipients.',
      },
    },
  },
} as const;
