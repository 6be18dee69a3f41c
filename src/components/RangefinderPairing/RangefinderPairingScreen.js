import Keyboard from 'lucide-react-native/icons/keyboard';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {Text} from 'common/Text/Text';
import {useRangefinderConnection} from 'hooks/useRangefinder';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {
  selectIsRangefinderConnected,
  selectPairedRangefinder,
} from 'store/rangefinder/selectors';
import {colors} from 'theme';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {DeviceSearch} from './DeviceSearch';
import {PairedDevice} from './PairedDevice';
import {styles} from './styles';

const text = strings.rangefinder;

export function RangefinderPairingScreen({navigation}) {
  const device = useSelector(selectPairedRangefinder);
  const isConnected = useSelector(selectIsRangefinderConnected);
  const isMeasuring = navigation
    .getState()
    .routes.some(route => route.name === ROUTES.ROOM_WIZARD);
  const goBack = () => navigation.goBack();
  useRangefinderConnection();

  return (
    <Screen backgroundColor={colors.surface}>
      <ScreenHeader title={text.title} onBack={goBack} />
      <AccountBanner />
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <View style={styles.column}>
          {device ? (
            <PairedDevice device={device} onDone={goBack} />
          ) : (
            <DeviceSearch />
          )}
          {isMeasuring && !isConnected && (
            <Button
              variant="secondary"
              icon={Keyboard}
              label={text.typeInstead}
              onPress={goBack}
            />
          )}
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.footnote}>
            {text.supportedModels}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
