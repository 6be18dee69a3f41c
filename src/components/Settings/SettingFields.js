import {useDispatch, useSelector} from 'react-redux';
import {NumberField} from 'common/NumberField/NumberField';
import {SelectField} from 'common/SelectField/SelectField';
import {TextField} from 'common/TextField/TextField';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import {selectUserSettings} from 'store/records/selectors';
import {updateUserSettings} from 'store/records/updateUserSettings';
import {selectIsReadOnly} from 'store/session/selectors';

// Each field edits the setting called `name`, and saves without a button.

function useSetting(name) {
  const dispatch = useDispatch();
  return {
    value: useSelector(state => selectUserSettings(state)[name]),
    disabled: useSelector(selectIsReadOnly),
    setValue: value => dispatch(updateUserSettings({[name]: value})),
  };
}

export function TextSetting({name, ...fieldProps}) {
  const {setValue, ...setting} = useSetting(name);
  return (
    <TextField
      {...fieldProps}
      {...setting}
      maxLength={MAX_LENGTHS.userSettings[name]}
      onChangeText={setValue}
    />
  );
}

export function NumberSetting({name, ...fieldProps}) {
  const {setValue, ...setting} = useSetting(name);
  return <NumberField {...fieldProps} {...setting} onCommit={setValue} />;
}

export function SelectSetting({name, labelsByValue, ...fieldProps}) {
  const {setValue, ...setting} = useSetting(name);
  const options = Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
  }));
  return (
    <SelectField
      {...fieldProps}
      {...setting}
      options={options}
      onChange={setValue}
    />
  );
}
