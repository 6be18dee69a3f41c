import {z} from 'zod';
import {parseNumberText} from './parseNumberText';

/** Returns a zod schema that turns a NumberInput's text into a number, under parseNumberText's `rules`. */
export function createNumberSchema(rules) {
  return z.string().transform((text, context) => {
    const {value, errorMessage} = parseNumberText(text, rules);
    if (errorMessage) {
      context.addIssue({code: 'custom', message: errorMessage});
      return z.NEVER;
    }
    return value;
  });
}
