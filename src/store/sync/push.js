import {call, getContext, put, select} from 'redux-saga/effects';
import {ApiError} from 'api/client';
import {rejectRecords, retryRejectedRecords} from '../records/actions';
import {getDocument} from '../records/documents';
import {receiveVersions} from './receive';
import {selectPendingVersions, selectRejectedVersions} from './selectors';
import {sendVersion} from './sendVersion';

const CONCURRENT_REQUEST_COUNT = 4;

/** Sending the same record again cannot succeed. Any other failure keeps it pending. */
const PERMANENT_ERROR_CODES = [
  'invalidImage',
  'invalidRequest',
  'parentNotFound',
  'payloadTooLarge',
  'productInUse',
  'recordConflict',
];

const PARENT_TYPES = ['product', 'project', 'room'];

/** Parents precede children, and a product is deleted after the records that used it. */
function getPushStage({type, record}) {
  switch (type) {
    case 'userSettings':
    case 'project':
      return 0;
    case 'product':
      return record.isDeleted ? 3 : 0;
    case 'room':
      return 1;
    default:
      return 2;
  }
}

function splitIntoBatches(versions) {
  const stages = [[], [], [], []];
  for (const version of versions) {
    stages[getPushStage(version)].push(version);
  }
  const batches = [];
  for (const stage of stages) {
    for (
      let start = 0;
      start < stage.length;
      start += CONCURRENT_REQUEST_COUNT
    ) {
      batches.push(stage.slice(start, start + CONCURRENT_REQUEST_COUNT));
    }
  }
  return batches;
}

async function sendBatch(dependencies, versions) {
  const results = await Promise.allSettled(
    versions.map(version => sendVersion(dependencies, version)),
  );
  const outcome = {answers: [], rejections: [], errors: []};
  results.forEach(({value: winner, reason: error}, index) => {
    const {type, id, projectId, record} = versions[index];
    if (!error) {
      outcome.answers.push({
        type,
        id,
        projectId,
        record: winner,
        sentRecord: record,
      });
    } else if (error.code === 'projectDeleted') {
      const tombstone = {id: projectId, isDeleted: true};
      outcome.answers.push({
        type: 'project',
        id: projectId,
        projectId,
        record: tombstone,
      });
    } else if (PERMANENT_ERROR_CODES.includes(error.code)) {
      const rejection = {
        code: error.code,
        projects: error.details.projects ?? [],
      };
      outcome.rejections.push({type, id, projectId, record, rejection});
    } else {
      outcome.errors.push(error);
    }
  });
  return outcome;
}

/** A record that was refused for its missing parent gets another try once a parent is accepted. */
function* retryOrphanedRecords() {
  const orphans = (yield select(selectRejectedVersions)).filter(
    ({rejection}) => rejection.code === 'parentNotFound',
  );
  if (orphans.length > 0) {
    yield put(retryRejectedRecords(orphans));
  }
}

/** A server fault or an unreadable file can be particular to one record, so the others are still sent. */
function isRecordFault(error) {
  return !(error instanceof ApiError) || error.code === 'internalError';
}

/** Pushes the pending versions that `predicate` accepts. Throws when one of them stays pending. */
export function* pushPendingRecords(api, predicate) {
  const {files} = yield getContext('services');
  const versions = (yield select(selectPendingVersions)).filter(predicate);
  let recordFault = null;
  for (const batch of splitIntoBatches(versions)) {
    const collections = yield select(state => state.records);
    const {answers, rejections, errors} = yield call(
      sendBatch,
      {api, files},
      batch.filter(
        version => getDocument(collections, version).pending[version.id],
      ),
    );
    yield call(receiveVersions, {versions: answers});
    if (rejections.length > 0) {
      yield put(rejectRecords(rejections));
    }
    if (answers.some(({type}) => PARENT_TYPES.includes(type))) {
      yield call(retryOrphanedRecords);
    }
    const connectionError = errors.find(error => !isRecordFault(error));
    if (connectionError) {
      throw connectionError;
    }
    recordFault ??= errors[0];
  }
  if (recordFault) {
    throw recordFault;
  }
}
