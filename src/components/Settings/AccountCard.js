import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {selectHasSaveFailed} from 'store/persistence/selectors';
import {selectUser} from 'store/session/selectors';
import {signOut} from 'store/session/slice';
import {selectPendingCount, selectRejectedCount} from 'store/sync/selectors';
import {SettingsCard} from './SettingsCard';

const texts = strings.settings.account;

function UnsyncedWorkNotice() {
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const unsyncedCount = useSelector(
    state => selectPendingCount(state) + selectRejectedCount(state),
  );
  if (unsyncedCount === 0) {
    return null;
  }
  return hasSaveFailed ? (
    <Notice tone="error" message={texts.unsavedNotice} />
  ) : (
    <Notice tone="warning" message={texts.pendingNotice(unsyncedCount)} />
  );
}

export function AccountCard() {
  const dispatch = useDispatch();
  const {config} = useServices();
  const user = useSelector(selectUser);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    // A number field stores its value on blur, which must precede the sign-out.
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <SettingsCard title={texts.title} description={user?.email}>
      <View>
        <Text variant="caption" color="textSecondary">
          {texts.desktopAddress}
        </Text>
        <Text variant="label" selectable>
          {`${config.apiUrl}/desktop`}
        </Text>
      </View>
      <Button
        variant="destructive"
        icon={LogOut}
        label={strings.account.signOut}
        onPress={confirmSignOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={texts.signOutTitle}
        message={texts.signOutMessage}
        confirmLabel={strings.account.signOut}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}>
        <UnsyncedWorkNotice />
      </ConfirmDialog>
    </SettingsCard>
  );
}
