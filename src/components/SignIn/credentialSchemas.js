import {z} from 'zod';
import {MIN_PASSWORD_LENGTH} from 'domain/fieldLimits';
import strings from 'localization/en';

const messages = strings.account.fieldErrors;

export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, messages.emailRequired)
    .regex(/^[^\s@]+@[^\s@]+$/, messages.emailInvalid),
});

export const passwordSchema = z.object({
  password: z.string().min(1, messages.passwordRequired),
});

export const signInSchema = emailSchema.extend(passwordSchema.shape);

export const resetConfirmationSchema = emailSchema.extend({
  code: z
    .string()
    .transform(code => code.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{8}$/, messages.codeInvalid)),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, messages.passwordTooShort(MIN_PASSWORD_LENGTH)),
});
