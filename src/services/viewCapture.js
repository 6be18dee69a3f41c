import {captureRef} from 'react-native-view-shot';

export const viewCapture = {
  /**
   * Resolves to the file URI of a JPEG of the view. Set `isOffscreen` for a view
   * that is covered or larger than the screen; it must hold no GL content.
   */
  async captureView(viewRef, {isOffscreen = false} = {}) {
    const location = await captureRef(viewRef, {
      format: 'jpg',
      quality: 0.95,
      // Without these, GL content is black on Android, and a large view is blank on iOS.
      handleGLSurfaceViewOnAndroid: !isOffscreen,
      useRenderInContext: isOffscreen,
    });
    // iOS returns a path and Android a URI.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
