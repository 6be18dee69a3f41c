import {ScrollView, View} from 'react-native';
import {FieldRow} from 'common/Field/FieldRow';
import {OptionCard} from 'common/OptionCard/OptionCard';
import {Text} from 'common/Text/Text';
import {LayoutPicture} from 'drawings/room/LayoutPicture';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {styles} from './styles';

const text = strings.roomWizard;

const TABLET_ROWS = [
  ['rectangle', 'outOfSquare', 'custom'],
  ['lFrontRight', 'lFrontLeft', 'lBackRight', 'lBackLeft'],
];

const PHONE_ROWS = [
  ['rectangle'],
  ['outOfSquare', 'custom'],
  ['lFrontRight', 'lFrontLeft'],
  ['lBackRight', 'lBackLeft'],
];

function getPictureSize(isPhone, rowIndex) {
  if (isPhone) {
    return {width: 110, height: 72};
  }
  return rowIndex === 0 ? {width: 190, height: 144} : {width: 130, height: 112};
}

/** Choosing a picture goes straight on to measuring. */
export function ShapeStep({layoutId: selectedLayoutId, onChoose}) {
  const {isPhone} = useLayout();
  return (
    <ScrollView
      style={styles.sketch}
      contentContainerStyle={[
        styles.shapeContent,
        isPhone && styles.phoneShapeContent,
      ]}>
      <View style={styles.shapeColumn}>
        <View style={styles.shapeHeading}>
          <Text
            role="heading"
            variant={isPhone ? 'heading' : 'title'}
            align="center">
            {text.shapeTitle}
          </Text>
          <Text
            variant={isPhone ? 'label' : 'body'}
            color="textSecondary"
            align="center">
            {text.shapeMessage}
          </Text>
        </View>
        {(isPhone ? PHONE_ROWS : TABLET_ROWS).map((layoutIds, rowIndex) => (
          <FieldRow key={layoutIds[0]} style={styles.shapeRow}>
            {layoutIds.map(layoutId => {
              const {name, description} = text.layouts[layoutId];
              const isSelected = layoutId === selectedLayoutId;
              return (
                <OptionCard
                  key={layoutId}
                  label={name}
                  aria-label={`${name}. ${description}`}
                  description={description}
                  labelVariant={isPhone ? 'label' : 'body'}
                  isSelected={isSelected}
                  onPress={() => onChoose(layoutId)}
                  style={[styles.shapeCard, isPhone && styles.phoneShapeCard]}>
                  <LayoutPicture
                    layoutId={layoutId}
                    isSelected={isSelected}
                    {...getPictureSize(isPhone, rowIndex)}
                  />
                </OptionCard>
              );
            })}
          </FieldRow>
        ))}
      </View>
    </ScrollView>
  );
}
