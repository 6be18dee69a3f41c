import {captureRef} from 'react-native-view-shot';

export const viewCapture = {
  /** Resolves to the file URI of a JPEG of the view. */
  async captureView(viewRef) {
    // handleGLSurfaceViewOnAndroid includes GL content, which is otherwise black.
    const location = await captureRef(viewRef, {
      format: 'jpg',
      quality: 0.95,
      handleGLSurfaceViewOnAndroid: true,
    });
    // iOS returns a path and Android a URI.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
