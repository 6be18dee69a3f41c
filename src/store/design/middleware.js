import {getRoomId} from 'domain/ids';
import {putRecord} from 'domain/recordChanges';
import strings from 'localization/en';
import {writeRecords} from '../records/actions';
import {getDocument, getLiveRecord} from '../records/documents';
import {buildDraftQuote} from '../records/projectRecords';
import {
  selectProductsById,
  selectProjectRecords,
  selectProjectStatus,
  selectQuote,
} from '../records/selectors';
import {listEffectiveChanges} from '../records/stamping';
import {
  applyDesignEdit,
  redoDesignEdit,
  revertDesignEdit,
  undoDesignEdit,
} from './actions';
import {addUndoStep, moveHistoryStep} from './slice';

function addParentIds({type, id, record}, projectId, roomId) {
  switch (type) {
    case 'room':
    case 'quote':
      return {type, id, projectId, record: record && {...record, projectId}};
    case 'opening':
    case 'placement':
    case 'tileArea':
      return {
        type,
        id,
        projectId,
        record: record && {...record, projectId, roomId},
      };
    default:
      return {type, id, record};
  }
}

function invertChange(state, projectId, change) {
  switch (change.type) {
    case 'quote':
      return [
        {...change, record: buildDraftQuote(selectQuote(state, projectId))},
      ];
    case 'product': {
      // A new product stays in the catalogue, since other projects may use it.
      const record = selectProductsById(state)[change.id];
      return record ? [{...change, record}] : [];
    }
    default: {
      const document = getDocument(state.records, change);
      return [{...change, record: getLiveRecord(document, change)}];
    }
  }
}

function addReturnToDraft(state, projectId, changes) {
  const editedQuote = changes.find(change => change.type === 'quote')?.record;
  const quote = editedQuote ?? selectProjectRecords(state, projectId).quote;
  if (!quote) {
    return changes;
  }
  return [
    ...changes,
    {...putRecord('quote', buildDraftQuote(quote)), isImplicit: !editedQuote},
  ];
}

/** Turns design edits, undo and redo into record writes, and keeps the history. */
export function createDesignMiddleware({notifier}) {
  return ({dispatch, getState}) => {
    /** Returns the changes that reverse the write, or null when it was refused. */
    function writeDesignChanges(projectId, requestedChanges) {
      const state = getState();
      const changes = listEffectiveChanges(state.records, requestedChanges);
      if (changes.length === 0) {
        return [];
      }
      if (
        !dispatch(writeRecords(addReturnToDraft(state, projectId, changes)))
      ) {
        return null;
      }
      if (selectProjectStatus(state, projectId) !== 'draft') {
        notifier.showToast({type: 'info', text: strings.sync.returnedToDraft});
      }
      return changes.flatMap(change => invertChange(state, projectId, change));
    }

    function applyEdit({projectId, changes, mergeKey}) {
      const {room} = selectProjectRecords(getState(), projectId);
      const roomId = room?.id ?? getRoomId(projectId);
      const step = writeDesignChanges(
        projectId,
        changes.map(change => addParentIds(change, projectId, roomId)),
      );
      // Undoing the room's creation would leave every design screen empty.
      const createsRoom = !room && changes.some(({type}) => type === 'room');
      if (step?.length > 0 && !createsRoom) {
        dispatch(addUndoStep({projectId, step, mergeKey}));
      }
      return step !== null;
    }

    function replayStep(projectId, from, to) {
      const steps = getState().history[projectId]?.[from] ?? [];
      const step =
        steps.length > 0 ? writeDesignChanges(projectId, steps.at(-1)) : null;
      if (step) {
        dispatch(moveHistoryStep({projectId, from, to, step}));
      }
      return step !== null;
    }

    return next => action => {
      switch (action.type) {
        case applyDesignEdit.type:
          return applyEdit(action.payload);
        case undoDesignEdit.type:
          return replayStep(action.payload, 'undoSteps', 'redoSteps');
        case revertDesignEdit.type:
          return replayStep(action.payload, 'undoSteps', null);
        case redoDesignEdit.type:
          return replayStep(action.payload, 'redoSteps', 'undoSteps');
        default:
          return next(action);
      }
    };
  };
}
