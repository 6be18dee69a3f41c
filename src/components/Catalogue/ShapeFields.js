import {useFormContext} from 'react-hook-form';
import {ScrollView} from 'react-native';
import {Field} from 'common/Field/Field';
import {FieldRow} from 'common/Field/FieldRow';
import {NumberInput} from 'common/NumberField/NumberInput';
import {OptionCard} from 'common/OptionCard/OptionCard';
import {SelectField} from 'common/SelectField/SelectField';
import {FormTextField} from 'common/TextField/FormTextField';
import {getShapeDefaults} from 'domain/catalogue/productEdits';
import {
  CATEGORIES,
  getCategoryShapes,
  getShapeById,
} from 'domain/catalogue/shapes';
import strings from 'localization/en';
import {ProductPicture} from '../ProductCard/ProductPicture';
import {getShapeValues} from './productForm';
import {styles} from './styles';

const labels = strings.catalogue.form;

/** A placed fixture cannot become a tile, nor a laid tile a fixture. */
function getCategoryOptions(category, isInUse) {
  return CATEGORIES.filter(
    other => !isInUse || (other === 'tile') === (category === 'tile'),
  ).map(value => ({
    value,
    label: strings.categories[value],
  }));
}

function ShapeOptions({draft, onSelect, disabled}) {
  const shapes = getCategoryShapes(draft.category);
  const label = draft.category === 'tile' ? labels.tileLook : labels.shape;
  return (
    <Field label={label}>
      <ScrollView
        key={draft.category}
        horizontal
        role="radiogroup"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.shapeOptions}>
        {shapes.map(shape => (
          <OptionCard
            key={shape.id}
            label={strings.shapes[shape.id]}
            labelVariant="caption"
            isSelected={shape.id === draft.shapeId}
            disabled={disabled}
            onPress={() => onSelect(shape)}
            style={styles.shapeOption}>
            <ProductPicture
              product={getShapeDefaults(shape)}
              style={styles.shapePicture}
            />
          </OptionCard>
        ))}
      </ScrollView>
    </Field>
  );
}

/** The category and the shape. `draft` is the product as typed so far. */
export function ShapeFields({draft, isNew, isInUse, disabled}) {
  const {getValues, setValue} = useFormContext();

  /** A new product also takes the shape's size, in each field that the user has not changed. */
  function selectShape(shape) {
    const previousValues = getShapeValues(
      getShapeDefaults(getShapeById(draft.shapeId)),
    );
    for (const [name, value] of Object.entries(
      getShapeValues(getShapeDefaults(shape)),
    )) {
      const isShapeField = name === 'category' || name === 'shapeId';
      if (isShapeField || (isNew && getValues(name) === previousValues[name])) {
        setValue(name, value, {shouldDirty: true});
      }
    }
  }

  return (
    <>
      <SelectField
        label={labels.category}
        options={getCategoryOptions(draft.category, isInUse)}
        value={draft.category}
        disabled={disabled}
        onChange={category => selectShape(getCategoryShapes(category)[0])}
      />
      <ShapeOptions draft={draft} disabled={disabled} onSelect={selectShape} />
    </>
  );
}

export function SizeFields({isTile, disabled}) {
  const {control} = useFormContext();
  const fieldProps = {control, disabled, component: NumberInput};
  const fields = isTile
    ? [
        ['widthMm', labels.width],
        ['heightMm', labels.height],
        ['depthMm', labels.thickness],
      ]
    : [
        ['widthMm', labels.width],
        ['depthMm', labels.depth],
        ['heightMm', labels.height],
      ];
  return (
    <>
      <FieldRow>
        {fields.map(([name, label]) => (
          <FormTextField
            key={name}
            {...fieldProps}
            name={name}
            label={label}
            unit={strings.common.millimetres}
          />
        ))}
      </FieldRow>
      {isTile && (
        <FormTextField
          {...fieldProps}
          name="tilesPerBox"
          label={labels.tilesPerBox}
          hint={labels.tilesPerBoxHint}
        />
      )}
    </>
  );
}
