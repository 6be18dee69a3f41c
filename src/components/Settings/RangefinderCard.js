import {useNavigation} from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import {useSelector} from 'react-redux';
import {ListRow} from 'common/ListRow/ListRow';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {
  selectIsRangefinderConnected,
  selectPairedRangefinder,
} from 'store/rangefinder/selectors';
import {SettingsCard} from './SettingsCard';

export function RangefinderCard() {
  const texts = strings.settings.rangefinder;
  const navigation = useNavigation();
  const device = useSelector(selectPairedRangefinder);
  const isConnected = useSelector(selectIsRangefinderConnected);
  const connectionText = isConnected ? texts.connected : texts.paired;
  return (
    <SettingsCard title={texts.title}>
      <ListRow
        icon={isConnected ? BluetoothConnected : Bluetooth}
        title={device ? device.name : texts.pair}
        subtitle={device ? connectionText : texts.pairHint}
        onPress={() => navigation.navigate(ROUTES.RANGEFINDER_PAIRING)}
      />
    </SettingsCard>
  );
}
