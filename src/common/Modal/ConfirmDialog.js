import strings from 'localization/en';
import {Button} from '../Button/Button';
import {FieldRow} from '../Field/FieldRow';
import {Text} from '../Text/Text';
import {Dialog} from './Dialog';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      width={440}
      footer={
        <FieldRow>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructiveFilled' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </FieldRow>
      }>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
    </Dialog>
  );
}
