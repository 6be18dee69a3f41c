import {useState} from 'react';
import {Button} from 'common/Button/Button';
import {FieldRow} from 'common/Field/FieldRow';
import {Dialog} from 'common/Modal/Dialog';
import {Notice} from 'common/Notice/Notice';
import strings from 'localization/en';

function DiscardPrompt({onDiscard, onCancel}) {
  const {discardChangesTitle, keepEditing, discard} = strings.common;
  return (
    <>
      <Notice tone="warning" message={discardChangesTitle} />
      <FieldRow>
        <Button variant="secondary" label={keepEditing} onPress={onCancel} />
        <Button
          variant="destructiveFilled"
          label={discard}
          onPress={onDiscard}
        />
      </FieldRow>
    </>
  );
}

/**
 * A Dialog that asks before closing while `isDirty`. It asks in its own footer,
 * because iOS cannot reliably dismiss two stacked modals at once.
 */
export function FormDialog({isDirty, onClose, footer, ...dialogProps}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Dialog
      {...dialogProps}
      isVisible
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      footer={
        isConfirming ? (
          <DiscardPrompt
            onDiscard={onClose}
            onCancel={() => setIsConfirming(false)}
          />
        ) : (
          footer
        )
      }
    />
  );
}
