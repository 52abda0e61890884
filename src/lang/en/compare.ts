export const compare = {
  title: 'Compare',
  dates: '{{before}} and {{after}}',
  filter: 'Items to show',
  different: 'Marked different\u00A0·\u00A0{{itemCount}}',
  all: 'All items · {{itemCount}}',
  enlarge: 'Enlarge {{contextName}} photo {{number}}: {{label}}, {{zone}}',
  placeholders: {
    deleted: 'Deleted with the earlier file',
    notInEarlierFile: 'Not in the earlier file',
    notInLaterFile: 'Removed from this file',
    noFurtherPhoto: 'No further photo',
  },
  new: 'New',
  meterReplaced: 'The serial numbers differ, so the readings are not subtracted.',
  footnote: 'Differences come from the conditions and readings that were entered. Handseal does not assess the photos.',
  earlierFileDeleted: {
    title: 'The earlier file was deleted',
    message: 'Its conditions, readings and notes are kept here. Its photos are not.',
  },
  noDifference: {
    title: 'Nothing marked different',
    message: 'Items appear here when their condition or reading differs, and so does new damage.',
    action: 'Show all items',
  },
  noBaseline: {
    title: 'Nothing to compare',
    message: 'This file has no earlier one. Open a sealed file to start its move-out or return.',
  },
} as const;
