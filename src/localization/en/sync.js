export default {
  readOnlyRefusal:
    'Projects are read-only until your subscription is confirmed.',
  deletedProjectRefusal: 'This project has been deleted.',
  returnedToDraft: 'The quote is back in draft, because you made a change.',
  copySuffix: ' (copy)',
  keptAsCopy: customerName =>
    `“${customerName}” was deleted on another device. Your changes are kept in a copy.`,
};
