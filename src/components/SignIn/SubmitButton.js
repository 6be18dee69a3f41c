import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';

/** The submit button of a useAccountForm form, below the error of its latest request. */
export function SubmitButton({form, label}) {
  return (
    <>
      {Boolean(form.requestError) && (
        <Notice tone="error" message={form.requestError} />
      )}
      <Button
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
