import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import strings from 'localization/en';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Returns what to tell the user about an ApiError that belongs to no field. */
export function getRequestErrorText({code, details}) {
  const texts = strings.account.requestErrors;
  switch (code) {
    case 'rateLimited':
      return texts.rateLimited(
        details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS,
      );
    case 'network':
    case 'timeout':
      return texts[code];
    default:
      return texts.unexpected;
  }
}

/**
 * A form that calls `sendRequest(values)` on submit. `fieldErrorsByCode` maps an
 * API error code to `{name, message}`; other failures become `requestError`.
 */
export function useAccountForm({
  schema,
  defaultValues,
  fieldErrorsByCode = {},
  sendRequest,
}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {errors, isSubmitting} = form.formState;

  const sendValues = form.handleSubmit(async values => {
    try {
      await sendRequest(values);
    } catch (error) {
      const {name, message} = fieldErrorsByCode[error.code] ?? {
        name: 'root.request',
        message: getRequestErrorText(error),
      };
      form.setError(name, {message});
    }
  });

  return {
    ...form,
    isSubmitting,
    requestError: errors.root?.request?.message,
    submit: () => !isSubmitting && sendValues(),
  };
}
