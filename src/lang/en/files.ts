export const files = {
  title: 'Files',
  search: 'Search files',
  summary_one: '{{count}} photo · {{date}}',
  summary_other: '{{count}} photos · {{date}}',
  notSealedYet: 'Not sealed yet',
  noPhotos: 'No photos yet',
  loading: 'Getting your files',
  empty: {
    title: 'No files yet',
    message: 'Photograph a home or a vehicle as the keys change hands. You only pay to seal.',
  },
  notLoaded: {
    title: 'Your files haven’t loaded',
    message: 'Your earlier files appear once Handseal can connect. You can start a new one now.',
  },
  noResults: {
    title: 'No matching files',
    message: 'Search looks in titles, notes, addresses, plates and names.',
    action: 'Show all files',
  },
  filter: {
    title: 'Filter files',
    status: 'Status',
    all: 'All',
    sealed: 'Sealed',
    unsealed: 'Not sealed',
    clear: 'Clear filter',
    resultCount_one: '{{count}} file found',
    resultCount_other: '{{count}} files found',
  },
} as const;
