import {View} from 'react-native';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {getConflictWallIds} from 'domain/room/draftEvaluation';
import {findWall} from 'domain/room/outline';
import {HeightSketch} from 'drawings/elevation/HeightSketch';
import {RoomSketch} from 'drawings/room/RoomSketch';
import {WallTarget} from 'drawings/room/WallTarget';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import strings from 'localization/en';
import {getOpeningTitle} from './fieldText';
import {styles} from './styles';

const text = strings.roomWizard;

const HEIGHT_FIELD_KINDS = ['ceilingHeight', 'height', 'sill'];
const MAX_HEIGHT_SKETCH_PX = 220;
// An expanded bottom sheet leaves less than this, in which the labels would overlap.
const MIN_SKETCH_HEIGHT_PX = 130;
const WALL_TARGET_MARGIN_PX = 38;

/** Leaves room for one row of dimensions around the plan. */
function getPadding({width, height}) {
  const paddingPx = Math.min(width, height) * 0.14;
  const horizontalPx = Math.max(54, paddingPx);
  const verticalPx = Math.max(48, paddingPx);
  return {
    top: verticalPx,
    right: horizontalPx,
    bottom: verticalPx,
    left: horizontalPx,
  };
}

function SketchTargets({evaluation, viewport, onPressWall, onPressOpening}) {
  const {outline, openings} = evaluation;
  const conflictWallIds = getConflictWallIds(evaluation);
  return (
    <>
      {outline.walls.map(wall => (
        <WallTarget
          key={wall.id}
          wall={wall}
          viewport={viewport}
          marginPx={WALL_TARGET_MARGIN_PX}
          aria-label={(conflictWallIds.includes(wall.id)
            ? text.sketchFaultyWall
            : text.sketchWall)(wall.label)}
          onPress={() => onPressWall(wall)}
        />
      ))}
      {openings.map(opening => {
        const wall = findWall(outline, opening.wallId);
        return (
          wall && (
            <WallTarget
              key={opening.id}
              wall={wall}
              viewport={viewport}
              fromMm={opening.offsetMm}
              toMm={opening.offsetMm + opening.widthMm}
              aria-label={text.sketchOpening(getOpeningTitle(opening, outline))}
              onPress={() => onPressOpening(opening.id)}
            />
          )
        );
      })}
    </>
  );
}

/** A plan cannot show a height, so a card over it shows the wall straight on. */
function HeightCard({
  evaluation: {outline, openings, ceilingHeightMm},
  highlight,
  size,
}) {
  const opening = openings.find(({id}) => id === highlight.openingId);
  const wall = findWall(outline, opening?.wallId) ?? outline.walls[0];
  const sidePx = Math.min(MAX_HEIGHT_SKETCH_PX, size.height * 0.6);
  return (
    <View style={styles.heightCardLayer}>
      <View style={styles.heightCard}>
        <HeightSketch
          kind={highlight.kind}
          wallLengthMm={wall.lengthMm}
          ceilingHeightMm={ceilingHeightMm}
          opening={opening}
          width={sidePx}
          height={sidePx}
        />
      </View>
    </View>
  );
}

/** The live sketch. Its walls and openings can be tapped when onPressWall is given. */
export function SketchView({
  evaluation,
  highlight = {},
  onPressWall,
  onPressOpening,
}) {
  return (
    <MeasuredView style={styles.sketch}>
      {size => {
        if (size.height < MIN_SKETCH_HEIGHT_PX) {
          return null;
        }
        const viewport = fitRoomViewport(
          evaluation.outline,
          evaluation.openings,
          size,
          getPadding(size),
        );
        return (
          <>
            <View
              accessible
              role="img"
              aria-label={text.sketch(evaluation.walls.length)}>
              <RoomSketch
                evaluation={evaluation}
                viewport={viewport}
                highlight={highlight}
                {...size}
              />
            </View>
            {onPressWall && (
              <SketchTargets
                evaluation={evaluation}
                viewport={viewport}
                onPressWall={onPressWall}
                onPressOpening={onPressOpening}
              />
            )}
            {HEIGHT_FIELD_KINDS.includes(highlight.kind) && (
              <HeightCard
                evaluation={evaluation}
                highlight={highlight}
                size={size}
              />
            )}
          </>
        );
      }}
    </MeasuredView>
  );
}
