import {useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import {findItem} from 'domain/placement/items';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {applyDesignEdit, revertDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';

/** How long a refused item stays red at the attempted position. */
const REFUSAL_DURATION_MS = 900;

export function getRefusalMessage({reason, item, otherItem}) {
  return strings.planner.refusals[reason](item.category, otherItem?.category);
}

/**
 * Runs the planner's edits. An `edit` is a function from the current design to a proposal.
 *
 * Returns `edits`, whose identity is stable, and `attempt`: {refusal, isTyping} while
 * a refused edit is shown on the plan, otherwise null.
 */
export function usePlannerEdits(projectId) {
  const store = useStore();
  const {haptics, notifier} = useServices();
  const [attempt, setAttempt] = useState(null);
  // {itemId, revision} while the top undo step holds a value that is still being typed.
  const typedStepRef = useRef(null);

  useEffect(() => {
    if (!attempt || attempt.isTyping) {
      return undefined;
    }
    const timer = setTimeout(() => setAttempt(null), REFUSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [attempt]);

  const edits = useMemo(() => {
    const getDesign = () => selectDesign(store.getState(), projectId);
    const getRevision = itemId =>
      findItem(getDesign().items, itemId)?.placement.clientModifiedAt;
    const applyChanges = changes =>
      store.dispatch(applyDesignEdit({projectId, changes}));

    function reportRefusal(refusal) {
      haptics.playError();
      notifier.showToast({type: 'error', text: getRefusalMessage(refusal)});
    }

    /** Applies the edit as one undo step. Returns its proposal, or null when it is refused. */
    function commitEdit(edit, {showsAttempt = true} = {}) {
      // A focused field would keep showing its typed text, although the edit changes its value.
      Keyboard.dismiss();
      typedStepRef.current = null;
      const proposal = edit(getDesign());
      const {refusal} = proposal;
      setAttempt(
        showsAttempt && refusal?.attemptedItems.length > 0
          ? {refusal, isTyping: false}
          : null,
      );
      if (refusal) {
        reportRefusal(refusal);
        return null;
      }
      return applyChanges(proposal.changes) ? proposal : null;
    }

    /** Takes back the value that is being typed, unless something else has changed the item since. */
    function revertTypedEdit() {
      const typedStep = typedStepRef.current;
      typedStepRef.current = null;
      setAttempt(null);
      if (typedStep && getRevision(typedStep.itemId) === typedStep.revision) {
        store.dispatch(revertDesignEdit(projectId));
      }
    }

    /** Applies a keystroke in place of the previous one, so that "1000" never passes through 1, 10 and 100. */
    function applyTypedEdit(itemId, edit) {
      revertTypedEdit();
      const previousRevision = getRevision(itemId);
      const {refusal, changes} = edit(getDesign());
      if (refusal) {
        setAttempt({refusal, isTyping: true});
        return;
      }
      applyChanges(changes);
      const revision = getRevision(itemId);
      typedStepRef.current =
        revision === previousRevision ? null : {itemId, revision};
    }

    /** Ends typing in a field. `refusal` is that of its last keystroke, if any. */
    function finishTypedEdit(refusal) {
      typedStepRef.current = null;
      setAttempt(null);
      if (refusal) {
        reportRefusal(refusal);
      }
    }

    return {commitEdit, applyTypedEdit, revertTypedEdit, finishTypedEdit};
  }, [store, projectId, haptics, notifier]);

  return {edits, attempt};
}
