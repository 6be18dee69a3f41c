import {z} from 'zod';
import {createNumberSchema} from 'common/NumberField/createNumberSchema';
import {findProductWithSameCode} from 'domain/catalogue/productEdits';
import {getShape} from 'domain/catalogue/shapes';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import {getTileSize} from 'domain/tiling/tileProduct';
import strings from 'localization/en';
import {formatPriceInput, OPTIONAL_PRICE_SCHEMA} from './priceInput';

const {errors} = strings.catalogue.form;

const COLOUR_PATTERN = /^#?[0-9a-f]{6}$/i;

const DIMENSION_SCHEMA = createNumberSchema({
  ...NUMBER_RANGES.productDimensionMm,
  unit: 'mm',
});

/** Returns '#RRGGBB' for a typed colour code, or null. */
export function parseColour(text) {
  const trimmedText = text.trim();
  return COLOUR_PATTERN.test(trimmedText)
    ? `#${trimmedText.slice(-6).toUpperCase()}`
    : null;
}

const FIELD_SCHEMAS = {
  name: z.string().trim().min(1, errors.nameRequired),
  code: z.string().trim(),
  supplier: z.string().trim(),
  category: z.string(),
  shapeId: z.string(),
  widthMm: DIMENSION_SCHEMA,
  depthMm: DIMENSION_SCHEMA,
  heightMm: DIMENSION_SCHEMA,
  tilesPerBox: createNumberSchema({
    ...NUMBER_RANGES.tilesPerBox,
    isOptional: true,
  }),
  unit: z.string(),
  unitPrice: OPTIONAL_PRICE_SCHEMA,
  costPrice: OPTIONAL_PRICE_SCHEMA,
  colour: z
    .string()
    .refine(
      text => text.trim() === '' || parseColour(text) !== null,
      errors.colourCode,
    )
    .transform(parseColour),
  textureUrl: z.string().nullable(),
  /** A picked photo, which is stored only when the form is saved. */
  photoUri: z.string().nullable(),
};

/** The product form's rules. `products` is the catalogue, in which the code must be unique. */
export function createProductSchema(product, products) {
  return z.object(FIELD_SCHEMAS).superRefine((values, context) => {
    const {category, unit, tilesPerBox, code, supplier} = values;
    if (category === 'tile' && unit === 'box' && tilesPerBox === null) {
      context.addIssue({
        code: 'custom',
        path: ['tilesPerBox'],
        message: errors.tilesPerBoxRequired,
      });
    }
    const otherProduct = findProductWithSameCode(products, {
      id: product.id,
      code,
      supplier,
    });
    if (otherProduct) {
      context.addIssue({
        code: 'custom',
        path: ['code'],
        message: errors.codeTaken(otherProduct.name),
      });
    }
  });
}

/** The form's values for the fields that getShapeDefaults returns. */
export function getShapeValues(product) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  return {
    category: product.category,
    shapeId: getShape(product).id,
    widthMm: String(tileWidthMm),
    depthMm: String(product.depthMm),
    heightMm: String(tileHeightMm),
    tilesPerBox: String(product.tilesPerBox ?? ''),
    unit: product.unit,
  };
}

export function getFormValues(product) {
  return {
    ...getShapeValues(product),
    name: product.name,
    code: product.code,
    supplier: product.supplier,
    unitPrice: formatPriceInput(product.unitPrice),
    costPrice: formatPriceInput(product.costPrice),
    colour: product.colour ?? '',
    textureUrl: product.textureUrl,
    photoUri: null,
  };
}

/** Applies the schema's output to `product`. A tile's size is its width and height. */
export function applyFormValues(product, {photoUri, ...fields}) {
  const isTile = fields.category === 'tile';
  return {
    ...product,
    ...fields,
    tileWidthMm: isTile ? fields.widthMm : null,
    tileHeightMm: isTile ? fields.heightMm : null,
    tilesPerBox: isTile ? fields.tilesPerBox : null,
  };
}

/** The product as typed so far. An invalid field keeps the value that `product` has. */
export function buildPreviewProduct(product, formValues) {
  const entries = Object.entries(FIELD_SCHEMAS).map(([name, schema]) => {
    const result = schema.safeParse(formValues[name]);
    return [name, result.success ? result.data : product[name]];
  });
  return applyFormValues(product, Object.fromEntries(entries));
}
