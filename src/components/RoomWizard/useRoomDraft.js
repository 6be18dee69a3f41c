import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {createDraftFromRoom} from 'domain/room/draft';
import {evaluateDraft} from 'domain/room/draftEvaluation';
import {selectDesign} from 'store/design/selectors';
import {selectPreference} from 'store/preferences/selectors';
import {setPreference} from 'store/preferences/slice';
import {selectIsReadOnly} from 'store/session/selectors';

/**
 * The wizard's draft, stored on the device with every change. Until the first
 * change it is derived from the saved room; draft is null when there is neither.
 */
export function useRoomDraft(projectId) {
  const dispatch = useDispatch();
  const key = `roomDraft:${projectId}`;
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
