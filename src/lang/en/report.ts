export const report = {
  pageCount_one: 'PDF report · {{count}} page',
  pageCount_other: 'PDF report · {{count}} pages',
  preparing: 'Preparing your report. With many photos, this can take a minute.',
  offline: {
    message: 'This report is not on your phone yet. Connect once, and it will open offline from then on.',
  },
  failedTitle: 'Could not get the report',
  unreadable: {
    title: 'Could not show the report',
    message: 'Your file is still sealed. Try again, or share the PDF to open it in another app.',
  },
  notSealed: {
    title: 'No report yet',
    message: 'The report is made when you seal this file.',
  },
  export: {
    pdf: {
      title: 'PDF report',
      description: 'Photos, fingerprints and the seal, ready to print or send.',
      save: 'Save the PDF report',
    },
    zip: {
      title: 'Evidence archive (ZIP)',
      description: 'Original photos, manifest and signature. About {{size}}',
      save: 'Save the evidence archive',
    },
    preparing: 'Preparing…',
    progress: '{{received}} of {{total}}',
    cancel: 'Cancel download',
    saved: 'Saved',
    failed: 'Could not export',
    privacy: 'Nothing is shared until you choose where to send it.',
  },
} as const;
