import {getOptionName} from './getOptionName';

const original = {customerName: 'Hartley', roomName: 'En suite'};
const optionB = {customerName: 'Hartley', roomName: 'En suite (option B)'};

test('the first copy is option B', () => {
  expect(getOptionName(original, [original])).toBe('En suite (option B)');
});

test('a copy of option B is option C', () => {
  expect(getOptionName(optionB, [original, optionB])).toBe(
    'En suite (option C)',
  );
});

test("another customer's options do not use up a letter", () => {
  expect(
    getOptionName(original, [original, {...optionB, customerName: 'Nowak'}]),
  ).toBe('En suite (option B)');
});
