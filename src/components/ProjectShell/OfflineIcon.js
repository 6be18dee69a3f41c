import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import strings from 'localization/en';
import {selectIsOnline, selectSyncFailureCode} from 'store/sync/selectors';
import {colors, spacing} from 'theme';

/** Stands in for SyncIndicator in a narrow header. AccountBanner reports the problems that need the user. */
export function OfflineIcon() {
  const isDisconnected = useSelector(
    state => !selectIsOnline(state) || Boolean(selectSyncFailureCode(state)),
  );
  return (
    isDisconnected && (
      <View
        accessible
        role="img"
        aria-label={strings.navigation.notSyncing}
        style={styles.icon}>
        <CloudOff size={18} color={colors.textSecondary} />
      </View>
    )
  );
}

const styles = StyleSheet.create({icon: {marginLeft: spacing.xs}});
