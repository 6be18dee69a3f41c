/** The mirror plane that fills most of the screen gets a true reflection; others use the probe. */
import {Box2, Box3, Matrix4, Plane, Vector2, Vector3, Vector4} from 'three';
import {getCutawayBit} from './cutaway';

const COPLANAR_TOLERANCE = 0.003;
const SCREEN_BOX = new Box2(new Vector2(-1, -1), new Vector2(1, 1));

/** Keeps the mirror's own glass and backing out of its reflection. */
const CLIP_OFFSET = 0.0005;

/** Scales the distance from the mirror so that depth stays in range for rooms up to about 30 m. */
const DEPTH_SCALE = 0.25;

/** Returns `{plane, corners, cutawayBit}` for each set of coplanar mirrors. */
export function findMirrorPlanes({meshes, materials}, outline) {
  const mirrors = [];
  for (const {geometry, matrix, materialId, wallId} of meshes) {
    if (materials[materialId].kind !== 'mirror') {
      continue;
    }
    const {min, max} = new Box3().setFromBufferAttribute(
      geometry.attributes.position,
    );
    const corners = [min.x, max.x].flatMap(x =>
      [min.y, max.y].map(y => new Vector3(x, y, max.z).applyMatrix4(matrix)),
    );
    const coplanar = mirrors.find(({plane}) =>
      corners.every(
        corner => Math.abs(plane.distanceToPoint(corner)) < COPLANAR_TOLERANCE,
      ),
    );
    if (coplanar) {
      coplanar.corners.push(...corners);
    } else {
      const plane = new Plane().setFromNormalAndCoplanarPoint(
        new Vector3().setFromMatrixColumn(matrix, 2),
        corners[0],
      );
      mirrors.push({
        plane,
        corners,
        cutawayBit: getCutawayBit(wallId, outline),
      });
    }
  }
  return mirrors;
}

/** Returns the part of the screen that `corners` span, in normalised device coordinates. */
function getScreenBox(corners, viewProjection) {
  const points = corners.map(corner =>
    new Vector4(corner.x, corner.y, corner.z, 1).applyMatrix4(viewProjection),
  );
  if (points.every(point => point.w <= 0)) {
    return new Box2();
  }
  // A corner behind the eye projects beyond the edge of the screen on its side.
  const project = ({x, y, w}) =>
    new Vector2(x, y).divideScalar(Math.max(w, 1e-4));
  return new Box2().setFromPoints(points.map(project)).intersect(SCREEN_BOX);
}

function getReflectionMatrix({normal: {x, y, z}, constant}) {
  return new Matrix4().fromArray([
    ...[1 - 2 * x * x, -2 * x * y, -2 * x * z, 0],
    ...[-2 * x * y, 1 - 2 * y * y, -2 * y * z, 0],
    ...[-2 * x * z, -2 * y * z, 1 - 2 * z * z, 0],
    ...[-2 * x * constant, -2 * y * constant, -2 * z * constant, 1],
  ]);
}

/** Replaces the depth row of `matrix`, so that its near plane is the mirror. */
function clipAtPlane(matrix, {normal, constant}) {
  [...normal.toArray(), constant - CLIP_OFFSET].forEach(
    (coefficient, column) => {
      matrix.elements[column * 4 + 2] =
        DEPTH_SCALE * coefficient - matrix.elements[column * 4 + 3];
    },
  );
  return matrix;
}

/**
 * Returns the view to draw for the most prominent mirror, or null when none is
 * on screen. The view is cropped to the mirror, whose share of the screen's
 * width and height is `screenShare`.
 */
export function findReflectionView(
  mirrors,
  {viewProjection, eyePosition, hiddenMask},
) {
  const [visible] = mirrors
    .filter(
      ({plane, cutawayBit}) =>
        plane.distanceToPoint(eyePosition) > 0 &&
        (cutawayBit & hiddenMask) === 0,
    )
    .map(({plane, corners}) => {
      const box = getScreenBox(corners, viewProjection);
      return {
        plane,
        centre: box.getCenter(new Vector2()),
        size: box.getSize(new Vector2()),
      };
    })
    .filter(({size}) => size.x * size.y > 0)
    .sort((a, b) => b.size.x * b.size.y - a.size.x * a.size.y);
  if (!visible) {
    return null;
  }
  const {plane, centre, size} = visible;
  const reflection = getReflectionMatrix(plane);
  // Flipping x undoes the reflection's reversal of the winding order.
  const crop = new Matrix4()
    .makeScale(-2 / size.x, 2 / size.y, 1)
    .multiply(new Matrix4().makeTranslation(-centre.x, -centre.y, 0));
  return {
    plane,
    screenShare: size.multiplyScalar(0.5),
    eyePosition: eyePosition.clone().applyMatrix4(reflection),
    viewProjection: clipAtPlane(
      crop.multiply(viewProjection).multiply(reflection),
      plane,
    ),
  };
}
