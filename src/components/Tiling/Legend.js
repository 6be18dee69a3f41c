import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Text} from 'common/Text/Text';
import {getTileAppearance} from 'domain/tiling/appearance';
import {formatHatch} from 'drawings/symbols/paths';
import {CUT_FILL_OPACITY, CUT_HATCH_OPACITY} from 'drawings/tiling/CutMarks';
import {StartMarker} from 'drawings/tiling/SheetDimensions';
import strings from 'localization/en';
import {colors} from 'theme';
import {styles} from './styles';

const SWATCH_SIZE = 16;
const SWATCH = {
  x: 0.5,
  y: 0.5,
  width: SWATCH_SIZE - 1,
  height: SWATCH_SIZE - 1,
  rx: 3,
};
const SWATCH_HATCH = formatHatch(
  {minX: 1, minY: 1, maxX: SWATCH_SIZE - 1, maxY: SWATCH_SIZE - 1},
  6,
);

function LegendEntry({label, children}) {
  return (
    <View style={styles.legendEntry}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {children}
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function Legend({product, style}) {
  const tile = (
    <Rect
      {...SWATCH}
      fill={getTileAppearance(product).colour}
      stroke={colors.border}
    />
  );
  return (
    <View style={[styles.legend, style]}>
      <LegendEntry label={strings.tiling.whole}>{tile}</LegendEntry>
      <LegendEntry label={strings.tiling.cut}>
        {tile}
        <Rect
          {...SWATCH}
          fill={colors.surface}
          fillOpacity={CUT_FILL_OPACITY}
        />
        <Path
          d={SWATCH_HATCH}
          stroke={colors.outline}
          strokeOpacity={CUT_HATCH_OPACITY}
        />
      </LegendEntry>
      <LegendEntry label={strings.tiling.start}>
        <StartMarker x={SWATCH_SIZE / 2} y={SWATCH_SIZE / 2} />
      </LegendEntry>
    </View>
  );
}
