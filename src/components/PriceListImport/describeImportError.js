import strings from 'localization/en';

/** Words an ApiError, or any object with a `code`. */
export function describeImportError({code, details = {}}) {
  const {errors} = strings.priceListImport;
  return (errors[code] ?? errors.unknown)(details);
}
