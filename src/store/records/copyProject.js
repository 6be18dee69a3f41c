import {MAX_LENGTHS} from 'domain/fieldLimits';
import {createId, getQuoteId, getRoomId} from 'domain/ids';
import {putRecord} from 'domain/recordChanges';
import {buildDraftQuote} from './projectRecords';

/** Appends `suffix`, shortening the name so that the result fits its field. */
export function addRoomNameSuffix(roomName, suffix) {
  const maxLength = MAX_LENGTHS.project.roomName - suffix.length;
  return ([...roomName].slice(0, maxLength).join('') + suffix).trim();
}

/**
 * Returns the changes that create a draft copy of a project, without its images.
 *
 * @param {object} source The result of selectProjectRecords.
 * @param {object} projectFields The new project's `id`, and any fields that differ.
 */
export function buildProjectCopy(source, projectFields) {
  const projectId = projectFields.id;
  const changes = [putRecord('project', {...source.project, ...projectFields})];
  if (source.quote) {
    const quote = {...source.quote, id: getQuoteId(projectId), projectId};
    changes.push(putRecord('quote', buildDraftQuote(quote)));
  }
  if (!source.room) {
    return changes;
  }

  const parentIds = {projectId, roomId: getRoomId(projectId)};
  const placementIds = new Map(
    source.placements.map(({id}) => [id, createId()]),
  );
  return [
    ...changes,
    putRecord('room', {...source.room, id: parentIds.roomId, projectId}),
    ...source.openings.map(opening =>
      putRecord('opening', {...opening, ...parentIds, id: createId()}),
    ),
    ...source.tileAreas.map(tileArea =>
      putRecord('tileArea', {...tileArea, ...parentIds, id: createId()}),
    ),
    ...source.placements.map(placement =>
      putRecord('placement', {
        ...placement,
        ...parentIds,
        id: placementIds.get(placement.id),
        parentPlacementId:
          placementIds.get(placement.parentPlacementId) ?? null,
      }),
    ),
  ];
}
