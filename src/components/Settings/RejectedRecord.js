import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {FieldRow} from 'common/Field/FieldRow';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {
  discardRejectedRecords,
  retryRejectedRecords,
} from 'store/records/actions';
import {selectProject} from 'store/records/selectors';
import {styles} from './styles';

/** A change that the server refused, with its reason and the two ways out. */
export function RejectedRecord({version}) {
  const {type, projectId, record, rejection} = version;
  const dispatch = useDispatch();
  const project = useSelector(state => selectProject(state, projectId));
  const [isConfirming, setIsConfirming] = useState(false);
  const title = [
    strings.sync.recordTypes[type],
    project?.customerName ?? record.name,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.rejectedRecord}>
      <Text variant="label" weight="medium" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="label" color="warning">
        {strings.sync.rejectionReasons[rejection.code](rejection)}
      </Text>
      <FieldRow>
        <Button
          variant="secondary"
          label={strings.common.tryAgain}
          onPress={() => dispatch(retryRejectedRecords([version]))}
        />
        <Button
          variant="destructive"
          label={strings.common.discard}
          onPress={() => setIsConfirming(true)}
        />
      </FieldRow>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={strings.sync.discardTitle}
        message={strings.sync.discardMessage}
        confirmLabel={strings.common.discard}
        onConfirm={() => dispatch(discardRejectedRecords([version]))}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
