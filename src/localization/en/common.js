export default {
  appName: 'Plumbline',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  duplicate: 'Duplicate',
  expandPanel: 'Show more of the panel',
  collapsePanel: 'Show less of the panel',
  gotIt: 'Got it',
  keepEditing: 'Keep editing',
  loading: 'Loading…',
  millimetres: 'mm',
  next: 'Next',
  noPrice: 'No price',
  save: 'Save',
  tryAgain: 'Try again',
  discardChangesTitle: 'Discard your changes?',
  discardChangesMessage: 'What you have typed here has not been saved.',
  statuses: {draft: 'Draft', quoted: 'Quoted', finalised: 'Finalised'},
  numberErrors: {
    required: () => 'Enter a number.',
    notWholeNumber: ({unit}) =>
      unit === 'mm'
        ? 'Use whole millimetres, without a comma or point.'
        : 'Use a whole number, without a comma or point.',
    notNumber: () => 'Use digits with one comma or point, like 12.50.',
    ambiguous: () =>
      'This could be read two ways. Leave out the thousands separator, like 1250 or 1.25.',
    tooManyDecimals: ({maxDecimals = 2}) =>
      maxDecimals === 1
        ? 'Use one decimal place at most.'
        : `Use ${maxDecimals} decimal places at most.`,
    outOfRange: ({min = 0, max, unit}) => {
      const suffix = unit ? `${unit === '%' ? '' : ' '}${unit}` : '';
      return max === undefined
        ? `Enter ${min}${suffix} or more.`
        : `Enter ${min} to ${max}${suffix}.`;
    },
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'Your projects are safe on this device. Go back to Projects to carry on.',
    action: 'Back to Projects',
  },
};
