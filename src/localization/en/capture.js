export default {
  title: 'Capture image',
  picture: 'The image so far',
  progress: 'Image progress',
  percentage: percent => `${percent}%`,
  saveNow: 'Save now',
  openGallery: 'Open gallery',
  phases: {
    preparing: {
      title: 'Setting up the lights…',
      message: 'A rough picture comes first, in a few seconds.',
    },
    refining: {
      title: 'Adding light and detail…',
      message: 'It gets sharper while the app stays open.',
    },
    saving: {
      title: 'Saving…',
      message: 'The image is going into this project’s gallery.',
    },
    saved: {
      title: 'Saved to the gallery',
      message: 'Show it full screen, share it or mark it as approved there.',
    },
    savedLiveView: {
      title: 'Saved a picture of the 3D view',
      message:
        'This device couldn’t make a photo-realistic image, so the 3D view is in the gallery instead.',
    },
    saveFailed: {
      title: 'The image wasn’t saved',
      message: 'Check that this device has free space, then try again.',
    },
    captureFailed: {
      title: 'The image couldn’t be made',
      message:
        'Check that this device has free space and close other apps, then try again. Your design is safe.',
    },
  },
};
