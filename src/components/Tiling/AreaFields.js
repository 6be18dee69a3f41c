import {View} from 'react-native';
import {Field} from 'common/Field/Field';
import {FieldRow} from 'common/Field/FieldRow';
import {OptionCard} from 'common/OptionCard/OptionCard';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {SwatchPicker} from 'common/SwatchPicker/SwatchPicker';
import {Text} from 'common/Text/Text';
import {GROUT_COLOURS, findNearestGroutColour} from 'domain/tiling/appearance';
import {
  getHeightPreset,
  getHeightPresetFields,
} from 'domain/tiling/heightPresets';
import {
  JOINT_LIMITS_MM,
  SHIFT_LIMITS_MM,
  WASTE_LIMITS_PCT,
} from 'domain/tiling/limits';
import {getAreaBounds, getWallBounds} from 'domain/tiling/tileAreas';
import {isSheetProduct} from 'domain/tiling/tileProduct';
import {LayoutSample} from 'drawings/tiling/LayoutSample';
import strings from 'localization/en';
import {AreaField} from './AreaField';
import {WetWallsRow} from './WallActions';
import {styles} from './styles';

const text = strings.tiling;

const GROUT_OPTIONS = Object.entries(GROUT_COLOURS).map(([name, colour]) => ({
  value: colour,
  colour,
  label: text.groutColours[name],
}));

function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({value, label}));
}

function LayoutChoice({editor: {area, isReadOnly, setLayout}}) {
  return (
    <Field label={text.layout}>
      <View role="radiogroup" aria-label={text.layout} style={styles.layoutRow}>
        {toOptions(text.layouts).map(({value, label}) => (
          <OptionCard
            key={value}
            label={label}
            labelVariant="caption"
            isSelected={value === area.layout}
            disabled={isReadOnly}
            onPress={() => setLayout(value)}
            style={styles.layoutCard}>
            <LayoutSample layout={value} />
          </OptionCard>
        ))}
      </View>
    </Field>
  );
}

function HeightChoice({editor: {design, wall, area, isReadOnly, updateArea}}) {
  return (
    <SegmentedControl
      label={text.height}
      options={toOptions(text.heightPresets)}
      value={getHeightPreset(area, design.room.ceilingHeightMm)}
      disabled={isReadOnly}
      onChange={preset =>
        updateArea(getHeightPresetFields(design, wall, area, preset))
      }
    />
  );
}

function ExtentFields({
  editor: {design, wall, area, isReadOnly, moveEdge},
  edges: [startEdge, endEdge],
}) {
  const wallBounds = getWallBounds(design, wall);
  const bounds = getAreaBounds(area, wallBounds);
  const findOrderError = (edge, value) => {
    const nextBounds = {...bounds, [edge]: value};
    const otherEdge = edge === startEdge ? endEdge : startEdge;
    return nextBounds[startEdge] >= nextBounds[endEdge]
      ? text.extentOrderErrors[edge](bounds[otherEdge])
      : undefined;
  };
  return (
    <FieldRow>
      {[startEdge, endEdge].map(edge => (
        <AreaField
          key={edge}
          label={text.extentFields[edge]}
          value={bounds[edge]}
          max={wallBounds[endEdge]}
          disabled={isReadOnly}
          findError={value => findOrderError(edge, value)}
          onChange={(value, mergeKey) => moveEdge(edge, value, mergeKey)}
        />
      ))}
    </FieldRow>
  );
}

function getOrientationLabels({area, wall}) {
  if (area.layout === 'herringbone') {
    return text.herringboneOrientations;
  }
  return wall ? text.wallOrientations : text.floorOrientations;
}

/** Every setting of the selected tile area. */
export function AreaFields({editor}) {
  const {wall, area, product, isReadOnly, updateArea, shiftArea} = editor;
  const isTile = !isSheetProduct(product);
  const bindNumber = (name, applyFields = updateArea) => ({
    value: area[name],
    disabled: isReadOnly,
    onChange: (value, mergeKey) => applyFields({[name]: value}, mergeKey),
  });
  const bindChoice = name => ({
    value: area[name],
    disabled: isReadOnly,
    onChange: value => updateArea({[name]: value}),
  });

  return (
    <>
      {isTile && <LayoutChoice editor={editor} />}
      {wall && <HeightChoice editor={editor} />}
      {wall && <ExtentFields editor={editor} edges={['minY', 'maxY']} />}
      {wall && !isReadOnly && <WetWallsRow editor={editor} />}
      <FieldRow>
        {isTile && (
          <AreaField
            label={text.joint}
            maxDecimals={1}
            {...JOINT_LIMITS_MM}
            {...bindNumber('jointMm')}
          />
        )}
        <AreaField
          label={text.waste}
          unit="%"
          maxDecimals={2}
          {...WASTE_LIMITS_PCT}
          {...bindNumber('wastePct')}
        />
      </FieldRow>
      {isTile && (
        <SwatchPicker
          label={text.grout}
          options={GROUT_OPTIONS}
          {...bindChoice('groutColour')}
          value={findNearestGroutColour(area.groutColour)}
        />
      )}
      <SegmentedControl
        label={text.direction}
        options={toOptions(getOrientationLabels(editor))}
        {...bindChoice('orientation')}
      />
      {area.layout === 'brickBond' && (
        <SegmentedControl
          label={text.bondOffset}
          options={toOptions(text.bondOffsets)}
          {...bindChoice('bondOffset')}
        />
      )}
      {wall && <ExtentFields editor={editor} edges={['minX', 'maxX']} />}
      <View>
        <Text role="heading" weight="semiBold">
          {text.settingOut}
        </Text>
        <Text variant="caption" color="textSecondary">
          {text.settingOutNote}
        </Text>
      </View>
      <FieldRow>
        <AreaField
          label={text.shiftX}
          {...SHIFT_LIMITS_MM}
          {...bindNumber('shiftXMm', shiftArea)}
        />
        <AreaField
          label={wall ? text.wallShiftY : text.floorShiftY}
          {...SHIFT_LIMITS_MM}
          {...bindNumber('shiftYMm', shiftArea)}
        />
      </FieldRow>
    </>
  );
}
