import {formatCentred, formatRectangle} from './paths';

export const TUBE_MM = 22;

export function drawMetal(...paths) {
  return [['metal', paths.join('')]];
}

export function formatHorizontalTube(
  startX,
  endX,
  centreY,
  diameter = TUBE_MM,
) {
  return formatRectangle(
    startX,
    centreY - diameter / 2,
    endX - startX,
    diameter,
    diameter / 2,
  );
}

export function formatVerticalTube(centreX, startY, endY, diameter = TUBE_MM) {
  return formatCentred(centreX, startY, diameter, endY - startY, diameter / 2);
}
