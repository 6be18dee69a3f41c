import {useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Circle} from 'react-native-svg';
import {Button} from 'common/Button/Button';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Text} from 'common/Text/Text';
import {getDirection} from 'domain/geometry/vector';
import {snapSoilPipe} from 'domain/suggestions/soilPipe';
import {DrawingLabel} from 'drawings/common/DrawingLabel';
import {toModelPoint, toScreenPoint} from 'drawings/common/viewport';
import {PlanDrawing} from 'drawings/plan/PlanDrawing';
import strings from 'localization/en';
import {colors} from 'theme';
import {styles} from './styles';

const labels = strings.suggestions;

const MARKER_RADIUS_PX = 11;
const LABEL_OFFSET_PX = {x: 68, y: 32};

/** The label is on the room's side of the marker, clear of the wall's dimension. */
function SoilPipeMarker({soilPipe, outline, viewport}) {
  const position = {x: soilPipe.xMm, y: soilPipe.yMm};
  const point = toScreenPoint(viewport, position);
  const inward = getDirection(position, outline.interiorPoint);
  return (
    <>
      <Circle
        cx={point.x}
        cy={point.y}
        r={MARKER_RADIUS_PX}
        fill={colors.surface}
        stroke={colors.selection}
        strokeWidth={5}
      />
      <DrawingLabel
        x={point.x + inward.x * LABEL_OFFSET_PX.x}
        y={point.y + inward.y * LABEL_OFFSET_PX.y}
        text={labels.soilPipe}
        variant="selected"
      />
    </>
  );
}

/** The room's plan, on which a tap marks the soil pipe. */
export function SoilPipePlan({design, soilPipe, onChange}) {
  const viewportRef = useRef(null);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(
      (event, isSuccess) =>
        isSuccess &&
        onChange(
          snapSoilPipe(
            design.outline,
            toModelPoint(viewportRef.current, event),
          ),
        ),
    );

  function renderMarker(viewport) {
    viewportRef.current = viewport;
    return (
      soilPipe && (
        <SoilPipeMarker
          soilPipe={soilPipe}
          outline={design.outline}
          viewport={viewport}
        />
      )
    );
  }

  return (
    <>
      <MeasuredView>
        {size => (
          <GestureDetector gesture={tap}>
            <View
              accessible
              role="img"
              aria-label={labels.soilPipePlan}
              collapsable={false}>
              <PlanDrawing design={design} {...size}>
                {renderMarker}
              </PlanDrawing>
            </View>
          </GestureDetector>
        )}
      </MeasuredView>
      <View style={styles.soilPipeCaption}>
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          style={styles.shrink}>
          {soilPipe ? labels.soilPipeMarked : labels.soilPipePrompt}
        </Text>
        {soilPipe && (
          <Button
            variant="plain"
            label={labels.clearSoilPipe}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </>
  );
}
