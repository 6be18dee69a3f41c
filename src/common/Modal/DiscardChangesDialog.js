import strings from 'localization/en';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before typed text is lost. */
export function DiscardChangesDialog({isVisible, onDiscard, onCancel}) {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={strings.common.discardChangesTitle}
      message={strings.common.discardChangesMessage}
      confirmLabel={strings.common.discard}
      cancelLabel={strings.common.keepEditing}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
