import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {exportStyles} from './exportStyles';

/**
 * Lays out children as a page, shares its image once, then calls onFinish.
 * Mount it beneath an opaque view: a view must be in the hierarchy to be captured.
 */
export function SheetCapture({title, onFinish, children}) {
  const {viewCapture, share, notifier} = useServices();
  const pageRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const sharePage = useEffectEvent(async () => {
    try {
      const uri = await viewCapture.captureView(pageRef, {isOffscreen: true});
      await share.shareImage({uri, title});
    } catch {
      notifier.showToast({type: 'error', text: strings.elevations.shareFailed});
    } finally {
      onFinish();
    }
  });

  useEffect(() => {
    if (!isLaidOut) {
      return undefined;
    }
    // onLayout can precede the mounting of the native views by a frame.
    const frame = requestAnimationFrame(() => sharePage());
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut]);

  return (
    <View
      ref={pageRef}
      collapsable={false}
      aria-hidden
      testID="exportSheet"
      onLayout={() => setIsLaidOut(true)}
      style={exportStyles.page}>
      {children}
    </View>
  );
}
