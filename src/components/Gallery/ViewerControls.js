import {StyleSheet, View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {spacing} from 'theme';
import {styles} from './styles';

function ViewerButton(props) {
  return <IconButton {...props} color="onPrimary" />;
}

function Approval({isApproved, isReadOnly, onToggle}) {
  const {approvedByCustomer, markApproved} = strings.gallery;
  if (isReadOnly) {
    return (
      isApproved && (
        <Badge tone="success" icon={CircleCheck} label={approvedByCustomer} />
      )
    );
  }
  return (
    <Button
      variant={isApproved ? 'secondary' : 'primary'}
      icon={isApproved ? CircleCheck : ThumbsUp}
      label={isApproved ? approvedByCustomer : markApproved}
      onPress={onToggle}
      style={isApproved && styles.approvedButton}
    />
  );
}

/** The buttons that float over the full-screen picture. */
export function ViewerControls({
  index,
  count,
  hasFile,
  isApproved,
  isReadOnly,
  onChangeIndex,
  onClose,
  onShare,
  onDelete,
  onToggleApproval,
}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.xl,
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls, padding]}>
      <View style={styles.topControls}>
        <View style={styles.controlGroup}>
          <ViewerButton
            icon={X}
            label={strings.common.close}
            onPress={onClose}
          />
        </View>
        {count > 1 && (
          <View style={styles.controlGroup}>
            <ViewerButton
              icon={ChevronLeft}
              label={strings.gallery.previous}
              disabled={index === 0}
              onPress={() => onChangeIndex(index - 1)}
            />
            <Text variant="label" weight="medium" color="onPrimary">
              {strings.gallery.position(index + 1, count)}
            </Text>
            <ViewerButton
              icon={ChevronRight}
              label={strings.gallery.next}
              disabled={index === count - 1}
              onPress={() => onChangeIndex(index + 1)}
            />
          </View>
        )}
        <View style={styles.controlGroup}>
          <ViewerButton
            icon={Share}
            label={strings.gallery.share}
            disabled={!hasFile}
            onPress={onShare}
          />
          {!isReadOnly && (
            <ViewerButton
              icon={Trash}
              label={strings.gallery.deleteImage}
              onPress={onDelete}
            />
          )}
        </View>
      </View>
      <Approval
        isApproved={isApproved}
        isReadOnly={isReadOnly}
        onToggle={onToggleApproval}
      />
    </View>
  );
}
