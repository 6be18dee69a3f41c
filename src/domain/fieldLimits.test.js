import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';
import {
  MAX_ADDITIONAL_LINE_ITEM_COUNT,
  MAX_LENGTHS,
  MIN_PASSWORD_LENGTH,
  NUMBER_RANGES,
} from './fieldLimits';

const {schemas} = parse(
  readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'),
).components;

test.each(Object.entries(MAX_LENGTHS))(
  'the text limits of %s equal those of the API',
  (name, maxLengths) => {
    const {properties} = schemas[name[0].toUpperCase() + name.slice(1)];

    const expectedLengths = Object.keys(maxLengths).map(field => [
      field,
      properties[field].maxLength,
    ]);

    expect(Object.entries(maxLengths)).toEqual(expectedLengths);
  },
);

test.each([
  ['price', schemas.Price],
  ['percentage', schemas.Percentage],
  ['quoteValidityDays', schemas.UserSettings.properties.quoteValidityDays],
  ['productDimensionMm', schemas.Product.properties.widthMm],
  ['tilesPerBox', schemas.Product.properties.tilesPerBox],
  ['lineItemQuantity', schemas.AdditionalLineItem.properties.quantity],
])('the range of %s equals that of the API', (name, {minimum, maximum}) => {
  expect(NUMBER_RANGES[name]).toEqual({min: minimum, max: maximum});
});

test('the minimum password length equals that of the API', () => {
  expect(MIN_PASSWORD_LENGTH).toBe(
    schemas.PasswordResetConfirmation.properties.password.minLength,
  );
});

test('the limit on additional lines equals that of the API', () => {
  expect(MAX_ADDITIONAL_LINE_ITEM_COUNT).toBe(
    schemas.Quote.properties.additionalLineItems.maxItems,
  );
});
