import {useState} from 'react';
import {Dialog} from 'common/Modal/Dialog';
import {DiscardChangesDialog} from 'common/Modal/DiscardChangesDialog';

/** A Dialog that asks before closing while `isDirty`. */
export function FormDialog({isDirty, onClose, children, ...dialogProps}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Dialog
      {...dialogProps}
      isVisible
      onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      <DiscardChangesDialog
        isVisible={isConfirming}
        onDiscard={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Dialog>
  );
}
