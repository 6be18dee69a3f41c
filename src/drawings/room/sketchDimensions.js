import {getWallOpenings} from 'domain/room/openings';
import {getVariant} from 'drawings/common/variants';
import strings from 'localization/en';
import {getWallDimensionPoints} from './wallDimensions';

function getOpeningChain(wall, openings, viewport) {
  const stopsMm = [
    0,
    ...openings.flatMap(({offsetMm, widthMm}) => [
      offsetMm,
      offsetMm + widthMm,
    ]),
    wall.lengthMm,
  ].sort((a, b) => a - b);
  return stopsMm
    .slice(1)
    .map((toMm, index) => ({fromMm: stopsMm[index], toMm}))
    .filter(({fromMm, toMm}) => toMm > fromMm)
    .map(span => ({
      ...getWallDimensionPoints(wall, viewport, span),
      label: span.toMm - span.fromMm,
    }));
}

/** The offset, width and remainder of one opening, with the active field's span selected. */
function getSelectedOpeningChain(
  wall,
  {offsetMm, widthMm},
  activeKind,
  viewport,
) {
  const spans = [
    {kind: 'offset', fromMm: 0, toMm: offsetMm},
    {kind: 'width', fromMm: offsetMm, toMm: offsetMm + widthMm},
    {kind: 'remainder', fromMm: offsetMm + widthMm, toMm: wall.lengthMm},
  ];
  return spans
    .filter(({kind, fromMm, toMm}) => toMm > fromMm || kind === activeKind)
    .map(span => ({
      ...getWallDimensionPoints(wall, viewport, span),
      label: span.toMm - span.fromMm,
      variant: span.kind === activeKind ? 'selected' : 'default',
    }));
}

/**
 * Returns one row of dimensions for each wall of the wizard's sketch. The mirrored
 * walls of a rectangle repeat their opposite's length, so they locate their openings instead.
 */
export function getSketchDimensions({
  evaluation,
  viewport,
  highlight,
  unmeasuredWallIds,
  conflictWallIds,
}) {
  const {outline, openings, layoutId} = evaluation;
  const selectedOpening = openings.find(
    opening => opening.id === highlight.openingId,
  );
  const dimensions = outline.walls.flatMap(wall => {
    const isMeasured = !unmeasuredWallIds.includes(wall.id);
    const wallOpenings = getWallOpenings(openings, wall.id);
    if (selectedOpening?.wallId === wall.id) {
      return getSelectedOpeningChain(
        wall,
        selectedOpening,
        highlight.kind,
        viewport,
      );
    }
    if (layoutId === 'rectangle' && wall.index >= 2) {
      return isMeasured && wallOpenings.length > 0
        ? getOpeningChain(wall, wallOpenings, viewport)
        : [];
    }
    return {
      ...getWallDimensionPoints(wall, viewport),
      label: isMeasured ? wall.lengthMm : strings.roomWizard.unknownLength,
      variant: getVariant(
        wall.id,
        highlight.kind === 'wallLength' ? highlight.wallId : null,
        conflictWallIds,
      ),
    };
  });
  const isEmphasised = ({variant = 'default'}) => variant !== 'default';
  return [
    ...dimensions.filter(isEmphasised),
    ...dimensions.filter(dimension => !isEmphasised(dimension)),
  ];
}
