import {render, screen, userEvent} from '@testing-library/react-native';
import {NumberField} from './NumberField';

function renderField() {
  const onCommit = jest.fn();
  render(
    <NumberField
      label="Width"
      unit="mm"
      min={50}
      max={3000}
      value={null}
      onCommit={onCommit}
    />,
  );
  return {onCommit, input: screen.getByLabelText('Width')};
}

test('a typed value is committed once, when editing ends', async () => {
  const {onCommit, input} = renderField();
  await userEvent.type(input, '600');
  expect(onCommit.mock.calls).toEqual([[600]]);
});

test('a typed value is committed when the focused field unmounts', async () => {
  const {onCommit, input} = renderField();
  await userEvent.type(input, '600', {skipBlur: true});
  screen.unmount();
  expect(onCommit.mock.calls).toEqual([[600]]);
});

test('a separator in a length is refused, not dropped', async () => {
  const {onCommit, input} = renderField();
  await userEvent.type(input, '2.45');
  expect(screen.getByRole('alert')).toHaveTextContent(/whole millimetres/);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a value outside the limits names them', async () => {
  const {input} = renderField();
  await userEvent.type(input, '3001');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter 50 to 3000 mm.');
});
