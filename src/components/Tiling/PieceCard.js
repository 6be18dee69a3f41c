import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {describePiece} from 'domain/tiling/pieceShape';
import {PieceDrawing} from 'drawings/tiling/PieceDrawing';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {canvasStyles as styles} from './canvasStyles';

const DRAWING_SIZES = {
  phone: {width: 184, height: 140},
  tablet: {width: 250, height: 180},
};

/** The size of a tapped cut piece, in the corner opposite it. */
export function PieceCard({
  selectedTile: {piece, region, isOnLeft, isAtTop},
  ySign,
  onClose,
}) {
  const {isPhone} = useLayout();
  const description = describePiece(piece, region.pattern);
  return (
    <View
      aria-live="polite"
      style={[
        styles.pieceCard,
        isOnLeft ? styles.rightCard : styles.leftCard,
        isAtTop ? styles.bottomCard : styles.topCard,
      ]}>
      <View style={styles.pieceHeader}>
        <View style={styles.fill}>
          <Text weight="semiBold">
            {strings.tiling.formatPieceSize(description)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {strings.tiling.cutKinds[description.kind]}
          </Text>
        </View>
        <IconButton icon={X} label={strings.common.close} onPress={onClose} />
      </View>
      <PieceDrawing
        description={description}
        ySign={ySign}
        {...DRAWING_SIZES[isPhone ? 'phone' : 'tablet']}
      />
    </View>
  );
}
