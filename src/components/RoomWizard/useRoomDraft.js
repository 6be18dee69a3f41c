import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {createDraftFromRoom} from 'domain/room/draft';
import {evaluateDraft} from 'domain/room/draftEvaluation';
import {selectDesign} from 'store/design/selectors';
import {selectPreference} from 'store/preferences/selectors';
import {setPreference} from 'store/preferences/slice';
import {selectProject} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';

const KEY_PREFIX = 'roomDraft:';

function selectOrphanedDraftKey(state) {
  return Object.keys(state.preferences).find(
    key =>
      key.startsWith(KEY_PREFIX) &&
      !selectProject(state, key.slice(KEY_PREFIX.length)),
  );
}

/** Removes the drafts of projects that were deleted, here or on another device. */
export function useRoomDraftCleanup() {
  const dispatch = useDispatch();
  const key = useSelector(selectOrphanedDraftKey);
  useEffect(() => {
    if (key) {
      dispatch(setPreference({key, value: null}));
    }
  }, [dispatch, key]);
}

/**
 * The wizard's draft, stored on the device with every change. Until the first
 * change it is derived from the saved room; draft is null when there is neither.
 */
export function useRoomDraft(projectId) {
  const dispatch = useDispatch();
  const key = KEY_PREFIX + projectId;
  const design = useSelector(state => selectDesign(state, projectId));
  const storedDraft = useSelector(state =>
    selectIsReadOnly(state) ? null : selectPreference(state, key),
  );
  const room = design?.room;
  const openings = design?.openings;
  const draft = useMemo(
    () => storedDraft ?? (room ? createDraftFromRoom(room) : null),
    [storedDraft, room],
  );
  const evaluation = useMemo(
    () => draft && evaluateDraft(draft, openings),
    [draft, openings],
  );

  return {
    design,
    draft,
    evaluation,
    hasStoredDraft: storedDraft !== null,
    setDraft: value => dispatch(setPreference({key, value})),
  };
}
