import {getRoomId} from 'domain/ids';
import {fitPlacementsToRoom} from 'domain/placement/followRoom';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {fitTileAreasToRoom} from 'domain/tiling/edits';

/**
 * Returns the changes that store a valid draft evaluation, as one edit: the room,
 * its openings, and the items and tile areas that follow the walls.
 * design is null for a project without a room.
 */
export function buildRoomChanges({projectId, design, evaluation}) {
  const storedRoom = design?.room ?? {
    id: getRoomId(projectId),
    projectId,
    paintColour: null,
    soilPipe: null,
  };
  const room = {...storedRoom, ...evaluation.roomProperties};
  const editedOpenings = evaluation.openingEntries
    .filter(entry => entry.isEdited)
    .map(entry => ({...entry.opening, projectId, roomId: room.id}));
  const changes = [
    putRecord('room', room),
    ...editedOpenings.map(opening => putRecord('opening', opening)),
  ];
  if (!design) {
    return changes;
  }
  const removedOpenings = design.openings.filter(
    ({id}) => !evaluation.openings.some(opening => opening.id === id),
  );
  return [
    ...changes,
    ...removedOpenings.map(({id}) => removeRecord('opening', id)),
    ...(hasSameGeometry(design.room, room)
      ? []
      : [
          ...fitPlacementsToRoom(design, room),
          ...fitTileAreasToRoom(design, room),
        ]),
  ];
}

function hasSameGeometry(room, otherRoom) {
  return (
    room.ceilingHeightMm === otherRoom.ceilingHeightMm &&
    room.walls.length === otherRoom.walls.length &&
    room.walls.every((wall, index) =>
      ['id', 'lengthMm', 'angleDeg'].every(
        property => wall[property] === otherRoom.walls[index][property],
      ),
    )
  );
}
