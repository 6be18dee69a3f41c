import {useMemo} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {STYLE_PRESET_PICTURES} from 'assets/looks';
import {Card} from 'common/Card/Card';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {applyStylePreset} from 'domain/stylePresets/applyStylePreset';
import {STYLE_PRESETS} from 'domain/stylePresets/presets';
import {useApplyAndReturn} from 'hooks/useApplyAndReturn';
import {useProposalTotal} from 'hooks/useProposalTotal';
import strings from 'localization/en';
import {selectDesign} from 'store/design/selectors';
import {selectProductsByShape} from 'store/guidance/selectors';
import {selectUserSettings} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {colors, spacing} from 'theme';
import {ProposalPrice} from '../Suggestions/ProposalPrice';
import {AccountBanner} from '../SyncStatus/AccountBanner';

const MIN_CARD_WIDTH = 320;
const MAX_COLUMN_COUNT = 3;
const PICTURE_ASPECT_RATIO = 4 / 3;
const GRID_GAP = spacing.lg;

function getCardWidth(gridWidth) {
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(1, Math.floor(gridWidth / MIN_CARD_WIDTH)),
  );
  return Math.floor((gridWidth - GRID_GAP * (columnCount + 1)) / columnCount);
}

function StylePresetCard({design, preset, width, onApply}) {
  const {genericByShapeId} = useSelector(selectProductsByShape);
  const {defaultWastePct} = useSelector(selectUserSettings);
  const isReadOnly = useSelector(selectIsReadOnly);
  const changes = useMemo(
    () => applyStylePreset(design, preset, {genericByShapeId, defaultWastePct}),
    [defaultWastePct, design, genericByShapeId, preset],
  );
  const price = useProposalTotal(design, changes);
  const {name, description} = strings.looks.presets[preset.id];

  return (
    <Touchable
      aria-label={`${name}: ${description}`}
      disabled={isReadOnly}
      onPress={() => onApply(changes, strings.looks.applied(name))}
      style={{width}}>
      <Card isPadded={false} style={styles.card}>
        <Image
          source={STYLE_PRESET_PICTURES[preset.id]}
          style={{width, height: width / PICTURE_ASPECT_RATIO}}
        />
        <View style={styles.caption}>
          <View style={styles.names}>
            <Text weight="semiBold">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          <ProposalPrice {...price} />
        </View>
      </Card>
    </Touchable>
  );
}

export function LooksScreen({navigation, route}) {
  const {projectId} = route.params;
  const design = useSelector(state => selectDesign(state, projectId));
  const applyAndReturn = useApplyAndReturn(projectId);

  return (
    <Screen backgroundColor={colors.surface}>
      <ScreenHeader
        title={strings.looks.title}
        subtitle={strings.looks.subtitle}
        onClose={() => navigation.goBack()}
      />
      <AccountBanner />
      <MeasuredView style={styles.body}>
        {({width}) => (
          <ScrollView contentContainerStyle={styles.grid}>
            {STYLE_PRESETS.map(preset => (
              <StylePresetCard
                key={preset.id}
                design={design}
                preset={preset}
                width={getCardWidth(width)}
                onApply={applyAndReturn}
              />
            ))}
          </ScrollView>
        )}
      </MeasuredView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {backgroundColor: colors.background},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    padding: GRID_GAP,
  },
  card: {flexGrow: 1},
  caption: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  names: {flex: 1},
});
