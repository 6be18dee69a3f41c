import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {Linking} from 'react-native';
import {Button} from 'common/Button/Button';
import {Field} from 'common/Field/Field';
import {FieldRow} from 'common/Field/FieldRow';
import {Notice} from 'common/Notice/Notice';
import {SwatchPicker} from 'common/SwatchPicker/SwatchPicker';
import {FormTextField} from 'common/TextField/FormTextField';
import {FINISHES, getFinishIds} from 'domain/catalogue/finishes';
import {getShape} from 'domain/catalogue/shapes';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';

const labels = strings.catalogue.form;

const PRODUCT_COLOURS = {
  white: '#F7F6F2',
  cream: '#EDE3CF',
  stone: '#CBC1B0',
  grey: '#9A9FA3',
  charcoal: '#3D4145',
  sage: '#9DB3A0',
  navy: '#2B3A50',
  blush: '#DDB5A4',
  terracotta: '#B9704E',
};

const COLOUR_OPTIONS = Object.entries(PRODUCT_COLOURS).map(
  ([name, colour]) => ({
    value: colour,
    colour,
    label: labels.colourNames[name],
  }),
);

function getStandardOption(product) {
  const shape = getShape(product);
  const colour = shape.colour ?? FINISHES[getFinishIds(shape)[0]].colour;
  return {value: '', colour, label: labels.standardColour};
}

export function ColourFields({draft, disabled}) {
  const {control, setValue} = useFormContext();
  return (
    <>
      <SwatchPicker
        label={labels.colour}
        options={[getStandardOption(draft), ...COLOUR_OPTIONS]}
        value={draft.colour ?? ''}
        disabled={disabled}
        onChange={colour =>
          setValue('colour', colour, {shouldDirty: true, shouldValidate: true})
        }
      />
      <FormTextField
        control={control}
        name="colour"
        label={labels.colourCode}
        placeholder={labels.colourCodePlaceholder}
        autoCapitalize="characters"
        autoCorrect={false}
        disabled={disabled}
      />
    </>
  );
}

export function PhotoField({isTile, hasPhoto}) {
  const {photoPicker} = useServices();
  const {setValue} = useFormContext();
  const [errorCode, setErrorCode] = useState(null);

  function setPhoto(photoUri) {
    setValue('photoUri', photoUri, {shouldDirty: true});
    setValue('textureUrl', null, {shouldDirty: true});
  }

  async function pickPhoto(source) {
    setErrorCode(null);
    try {
      const photoUri = await photoPicker.pickPhoto(source);
      if (photoUri) {
        setPhoto(photoUri);
      }
    } catch (error) {
      setErrorCode(error.code in labels.photoErrors ? error.code : 'others');
    }
  }

  return (
    <>
      <Field
        label={labels.photo}
        hint={isTile ? labels.tilePhotoHint : undefined}>
        <FieldRow>
          <Button
            variant="secondary"
            icon={Camera}
            label={labels.takePhoto}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={labels.choosePhoto}
            onPress={() => pickPhoto('library')}
          />
        </FieldRow>
      </Field>
      {hasPhoto && (
        <Button
          variant="destructive"
          icon={ImageOff}
          label={labels.removePhoto}
          onPress={() => setPhoto(null)}
        />
      )}
      {errorCode && (
        <Notice
          tone="error"
          message={labels.photoErrors[errorCode]}
          actionLabel={errorCode === 'permission' ? labels.openSettings : null}
          onAction={() => Linking.openSettings()}
        />
      )}
    </>
  );
}
