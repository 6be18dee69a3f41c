import {Image} from 'react-native';

/** A picture of the live view, for devices that cannot run the path tracer. */
export async function captureLiveView(viewCapture, liveViewRef) {
  const uri = await viewCapture.captureView(liveViewRef);
  const size = await new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (widthPx, heightPx) => resolve({widthPx, heightPx}),
      reject,
    ),
  );
  return {uri, ...size, method: 'liveCapture'};
}
