import {FlatList, View} from 'react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization/en';
import {GalleryPicture} from './GalleryPicture';
import {GRID_GAP, GRID_PADDING, styles} from './styles';

const MIN_CARD_WIDTH = 300;
/** A few images get large cards, rather than a mostly empty row. */
const FEW_IMAGES_COUNT = 4;

function GalleryCard({image, uri, isApproved, width, onPress}) {
  const label = strings.gallery.imageLabel(image.createdAt);
  return (
    <Touchable
      aria-label={isApproved ? `${label}. ${strings.gallery.approved}` : label}
      onPress={onPress}
      style={[styles.card, isApproved && styles.approvedCard, {width}]}>
      <View style={styles.cardPicture}>
        <GalleryPicture uri={uri} />
      </View>
      <View style={styles.cardFooter}>
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          style={styles.fill}>
          {strings.gallery.captureTime(image.createdAt)}
        </Text>
        {image.method === 'liveCapture' && (
          <Badge label={strings.gallery.liveCapture} />
        )}
        {isApproved && (
          <Badge
            tone="success"
            icon={CircleCheck}
            label={strings.gallery.approved}
          />
        )}
      </View>
    </Touchable>
  );
}

/** `onCapture` is unset when the account is read-only. */
export function GalleryGrid({
  images,
  uris,
  approvedImageId,
  onOpen,
  onCapture,
}) {
  const header = (
    <View style={styles.gridHeader}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {strings.gallery.imageCount(images.length)}
      </Text>
      {onCapture && (
        <Button
          icon={Camera}
          label={strings.gallery.captureAnother}
          onPress={onCapture}
        />
      )}
    </View>
  );

  function renderGrid({width}) {
    const rowWidth = width - 2 * GRID_PADDING + GRID_GAP;
    const fittingCount = Math.max(
      1,
      Math.floor(rowWidth / (MIN_CARD_WIDTH + GRID_GAP)),
    );
    const columnCount =
      images.length > FEW_IMAGES_COUNT
        ? fittingCount
        : Math.min(fittingCount, 2);
    return (
      <FlatList
        key={columnCount}
        data={images}
        numColumns={columnCount}
        ListHeaderComponent={header}
        columnWrapperStyle={columnCount > 1 ? styles.gridRow : undefined}
        contentContainerStyle={styles.grid}
        renderItem={({item: image}) => (
          <GalleryCard
            image={image}
            uri={uris[image.id]}
            isApproved={image.id === approvedImageId}
            width={rowWidth / columnCount - GRID_GAP}
            onPress={() => onOpen(image.id)}
          />
        )}
      />
    );
  }

  return <MeasuredView>{renderGrid}</MeasuredView>;
}
