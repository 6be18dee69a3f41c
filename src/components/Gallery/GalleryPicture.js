import {useState} from 'react';
import {ActivityIndicator, Image, View} from 'react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {selectIsOnline} from 'store/sync/selectors';
import {colors} from 'theme';
import {styles} from './styles';

function Placeholder({icon: Icon, message, color}) {
  return (
    <View style={styles.placeholder}>
      {Icon ? (
        <Icon size={28} strokeWidth={1.5} color={colors[color]} />
      ) : (
        <ActivityIndicator color={colors[color]} />
      )}
      <Text variant="label" color={color} align="center">
        {message}
      </Text>
    </View>
  );
}

/** An image's file, or why it cannot be shown. `uri` is unset until the file is on the device. */
export function GalleryPicture({uri, isFullScreen = false}) {
  const isOnline = useSelector(selectIsOnline);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const color = isFullScreen ? 'onNavigation' : 'textSecondary';

  if (isUnreadable) {
    return (
      <Placeholder
        icon={ImageOff}
        message={strings.gallery.unreadable}
        color={color}
      />
    );
  }
  if (!uri) {
    return isOnline ? (
      <Placeholder message={strings.gallery.downloading} color={color} />
    ) : (
      <Placeholder
        icon={CloudOff}
        message={strings.gallery.unavailableOffline}
        color={color}
      />
    );
  }
  return (
    <Image
      source={{uri}}
      resizeMode={isFullScreen ? 'contain' : 'cover'}
      resizeMethod={isFullScreen ? 'scale' : 'resize'}
      onError={() => setIsUnreadable(true)}
      style={styles.fill}
    />
  );
}
