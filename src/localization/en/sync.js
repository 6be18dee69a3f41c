const formatChangeCount = count => `${count} change${count === 1 ? '' : 's'}`;

const formatSavedChanges = count =>
  `${formatChangeCount(count)} saved on this device`;

export default {
  readOnlyRefusal:
    'Projects are read-only until your subscription is confirmed.',
  deletedProjectRefusal: 'This project has been deleted.',
  returnedToDraft: 'The quote is back in draft, because you made a change.',
  copySuffix: ' (copy)',
  keptAsCopy: customerName =>
    `“${customerName}” was deleted on another device. Your changes are kept in a copy.`,
  saveFailedBanner:
    'Your latest changes couldn’t be saved on this device. Keep Plumbline open and free up some storage space.',
  rejectedBanner: count => `${formatChangeCount(count)} couldn’t be synced.`,
  review: 'Review',

  shortStatuses: {
    saveFailed: 'Not saved',
    saving: 'Saving…',
    rejected: 'Saved',
    offline: 'Saved offline',
    syncFailed: 'Saved',
    downloading: 'Syncing…',
    uploading: 'Saved',
    synced: 'Saved',
  },

  detailedStatuses: {
    saveFailed: () => 'Changes not saved',
    saving: () => 'Saving…',
    rejected: ({rejectedCount}) =>
      `${formatChangeCount(rejectedCount)} couldn’t be synced`,
    offline: ({pendingCount}) =>
      pendingCount > 0
        ? `Offline · ${formatSavedChanges(pendingCount)}`
        : 'Offline',
    syncFailed: ({pendingCount}) =>
      pendingCount > 0
        ? `Can’t sync · ${formatSavedChanges(pendingCount)}`
        : 'Can’t sync right now',
    downloading: () => 'Fetching your projects…',
    uploading: ({pendingCount}) =>
      `Syncing ${formatChangeCount(pendingCount)}…`,
    synced: () => 'Everything is synced',
  },

  lastSynced: time => `Last synced ${time}.`,
  neverSynced: 'This device hasn’t synced yet.',
  syncNow: 'Sync now',
  offlineExplanation:
    'Carry on working. Changes upload when you’re back online.',
  failureExplanations: {
    subscriptionExpired:
      'Your changes upload once your subscription is renewed.',
    unauthorized: 'Enter your password to carry on syncing.',
    unexpected: 'We couldn’t reach Plumbline, and will keep trying.',
  },

  recordTypes: {
    userSettings: 'Settings',
    product: 'Product',
    project: 'Project details',
    room: 'Room',
    opening: 'Door or window',
    placement: 'Item',
    tileArea: 'Tiled area',
    quote: 'Quote',
    renderImage: 'Photo',
  },
  rejectionReasons: {
    invalidImage: () => 'The photo is damaged and can’t be uploaded.',
    invalidRequest: () =>
      'It holds a value that Plumbline can’t store. Edit it, or discard the change.',
    parentNotFound: () => 'Its project or product hasn’t been synced.',
    payloadTooLarge: () => 'It’s too large to upload.',
    productInUse: ({projects}) =>
      `It can’t be deleted, because it’s used in: ${projects
        .map(project => project.customerName)
        .join(', ')}.`,
    recordConflict: () => 'It clashes with a change from another device.',
  },
  moreRejected: count => `And ${count} more.`,
  discardTitle: 'Discard this change?',
  discardMessage:
    'This device goes back to the last synced version. Anything that was never synced is removed.',
};
