import {call, getContext, put, select} from 'redux-saga/effects';
import {createId} from 'domain/ids';
import {getImagePath} from 'domain/imageFiles';
import {putRecord} from 'domain/recordChanges';
import strings from 'localization/en';
import {storeLocalVersions, storeServerVersions} from '../records/actions';
import {addRoomNameSuffix, buildProjectCopy} from '../records/copyProject';
import {
  selectProject,
  selectProjectDocument,
  selectProjectRecords,
} from '../records/selectors';
import {stampChanges} from '../records/stamping';

function selectHasPendingEdits(state, projectId) {
  const {pending} = selectProjectDocument(state, projectId);
  return (
    Boolean(selectProject(state, projectId)) && Object.keys(pending).length > 0
  );
}

/** Returns old id → copied record, for the images whose files are on this device. */
async function copyImages(files, images) {
  const copiesById = new Map();
  for (const image of images.filter(({id}) => files.exists(getImagePath(id)))) {
    const id = createId();
    await files.importFile(
      files.getUri(getImagePath(image.id)),
      getImagePath(id),
    );
    copiesById.set(image.id, {...image, id});
  }
  return copiesById;
}

/** Bypasses the write middleware, because a read-only account must keep its edits too. */
function* storeProjectCopy(sourceId, imageCopiesById) {
  const {clock, notifier} = yield getContext('services');
  const state = yield select();
  const source = selectProjectRecords(state, sourceId);
  const projectId = createId();
  const roomName = addRoomNameSuffix(
    source.project.roomName,
    strings.sync.copySuffix,
  );
  const imageChanges = source.renderImages
    .filter(({id}) => imageCopiesById.has(id))
    .map(({id}) =>
      putRecord('renderImage', {...imageCopiesById.get(id), projectId}),
    );
  const changes = [
    ...buildProjectCopy(source, {id: projectId, roomName}),
    ...imageChanges,
  ].map(change => ({...change, projectId}));
  yield put(storeLocalVersions(stampChanges(state, changes, clock.now())));
  notifier.showToast({
    type: 'info',
    text: strings.sync.keptAsCopy(source.project.customerName),
  });
}

function* listEditedProjectIds(projectIds) {
  const state = yield select();
  return [...projectIds].filter(id => selectHasPendingEdits(state, id));
}

/**
 * Stores `{versions, cursor?}` from the server. A deleted project with edits
 * that this device has not pushed is first kept as a copy.
 */
export function* receiveVersions(payload) {
  const {files} = yield getContext('services');
  const deletedIds = new Set(
    payload.versions
      .filter(({type, record}) => type === 'project' && record.isDeleted)
      .map(({id}) => id),
  );
  const state = yield select();
  const images = (yield call(listEditedProjectIds, deletedIds)).flatMap(
    id => selectProjectRecords(state, id).renderImages,
  );
  const imageCopiesById = yield call(copyImages, files, images);

  // Listed again after the asynchronous step, so that no edit falls between copy and removal.
  for (const projectId of yield call(listEditedProjectIds, deletedIds)) {
    yield call(storeProjectCopy, projectId, imageCopiesById);
  }
  yield put(storeServerVersions(payload));
}
