import {TextInput} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {getLineLabelStyle, getLineStyle} from './dragStyles';
import {styles} from './styles';

const GAP_LINE_INDICES = [0, 1, 2, 3];

// A TextInput is the only text whose content can change on the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function GapLine({index, step, liveViewport}) {
  const lineStyle = useAnimatedStyle(() =>
    getLineStyle(step.get()?.gapLines[index], liveViewport.get()),
  );
  const labelStyle = useAnimatedStyle(() =>
    getLineLabelStyle(step.get()?.gapLines[index], liveViewport.get()),
  );
  const textProps = useAnimatedProps(() => {
    const text = String(step.get()?.gapLines[index]?.lengthMm ?? '');
    return {text, defaultValue: text};
  });
  return (
    <>
      <Animated.View style={[styles.gapLine, lineStyle]} />
      <Animated.View style={[styles.gapLabel, labelStyle]}>
        <AnimatedTextInput
          testID="drag-gap"
          readOnly
          allowFontScaling={false}
          animatedProps={textProps}
          style={styles.gapText}
        />
      </Animated.View>
    </>
  );
}

/** The live gap dimensions of the dragged item, and the centre line that it has snapped to. */
export function DragLines({drag: {step, liveViewport}}) {
  const guideStyle = useAnimatedStyle(() =>
    getLineStyle(step.get()?.guide, liveViewport.get()),
  );
  return (
    <>
      <Animated.View style={[styles.guideLine, guideStyle]} />
      {GAP_LINE_INDICES.map(index => (
        <GapLine
          key={index}
          index={index}
          step={step}
          liveViewport={liveViewport}
        />
      ))}
    </>
  );
}
