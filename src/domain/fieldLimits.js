/** The longest text that each field takes, by API schema. A test compares it with openapi.yaml. */
export const MAX_LENGTHS = {
  credentials: {email: 254, password: 128},
  passwordResetConfirmation: {code: 20, password: 128},
  userSettings: {
    companyName: 120,
    companyAddress: 500,
    companyContact: 300,
    quoteTerms: 4000,
  },
  product: {code: 60, name: 200, supplier: 120},
  project: {customerName: 120, siteRef: 200, roomName: 80, notes: 4000},
  additionalLineItem: {description: 200, unit: 20},
};

export const MIN_PASSWORD_LENGTH = 10;

export const MAX_ADDITIONAL_LINE_ITEM_COUNT = 200;

/** Inclusive ranges, in the form that domain/numberInput takes. */
export const NUMBER_RANGES = {
  price: {min: 0, max: 9999999.99},
  percentage: {min: 0, max: 100},
  quoteValidityDays: {min: 1, max: 365},
  productDimensionMm: {min: 1, max: 20000},
  tilesPerBox: {min: 1, max: 10000},
  lineItemQuantity: {min: 0, max: 99999},
};
