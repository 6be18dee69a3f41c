import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/**
 * Tracks which product the panel edits (`target`: {product, isNew} or null).
 * While the form has unsaved changes, opening another product, closing the
 * panel and leaving the screen all wait for `discardDialogProps` to be answered.
 */
export function useProductEditor() {
  const navigation = useNavigation();
  const [target, setTarget] = useState(null);
  const [isDirty, setIsDirty] = useState(false);
  const [pendingAction, setPendingAction] = useState(null);

  function replaceTarget(nextTarget) {
    setIsDirty(false);
    setTarget(nextTarget);
  }

  function requestTarget(nextTarget) {
    if (nextTarget && nextTarget.product.id === target?.product.id) {
      return;
    }
    if (isDirty) {
      setPendingAction({run: () => replaceTarget(nextTarget)});
    } else {
      replaceTarget(nextTarget);
    }
  }

  usePreventRemove(isDirty, ({data}) =>
    setPendingAction({run: () => navigation.dispatch(data.action)}),
  );

  function handleDiscard() {
    setPendingAction(null);
    pendingAction.run();
  }

  return {
    target,
    requestTarget,
    replaceTarget,
    setIsDirty,
    discardDialogProps: {
      isVisible: pendingAction !== null,
      onDiscard: handleDiscard,
      onCancel: () => setPendingAction(null),
    },
  };
}
