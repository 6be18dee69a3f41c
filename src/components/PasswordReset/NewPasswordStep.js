import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {FormTextField} from 'common/TextField/FormTextField';
import {MAX_LENGTHS, MIN_PASSWORD_LENGTH} from 'domain/fieldLimits';
import {useApi} from 'hooks/useApi';
import strings from 'localization/en';
import {signIn} from 'store/session/slice';
import {AccountLayout} from '../SignIn/AccountLayout';
import {EmailField, PasswordField} from '../SignIn/CredentialFields';
import {resetConfirmationSchema} from '../SignIn/credentialSchemas';
import {SubmitButton} from '../SignIn/SubmitButton';
import {getRequestErrorText, useAccountForm} from '../SignIn/useAccountForm';

const texts = strings.account.reset;

const FIELD_ERRORS = {
  invalidResetCode: {
    name: 'code',
    message: strings.account.requestErrors.invalidResetCode,
  },
};

export function NewPasswordStep({email, isCodeSent, isNewAccount, onBack}) {
  const api = useApi();
  const dispatch = useDispatch();
  const [codeRecipient, setCodeRecipient] = useState(isCodeSent ? email : null);
  const [isResending, setIsResending] = useState(false);
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    defaultValues: {email, code: '', password: ''},
    fieldErrorsByCode: FIELD_ERRORS,
    sendRequest: async values =>
      dispatch(signIn(await api.confirmPasswordReset(values))),
  });

  async function resendCode() {
    if (!(await form.trigger('email'))) {
      return;
    }
    const recipient = form.getValues('email').trim();
    form.clearErrors();
    setCodeRecipient(null);
    setIsResending(true);
    try {
      await api.requestPasswordReset(recipient);
      setCodeRecipient(recipient);
    } catch (error) {
      form.setError('root.request', {message: getRequestErrorText(error)});
    } finally {
      setIsResending(false);
    }
  }

  return (
    <AccountLayout
      title={isNewAccount ? texts.newAccountTitle : texts.confirmTitle}
      message={isNewAccount ? texts.newAccountMessage : texts.confirmMessage}>
      {codeRecipient !== null && (
        <Notice tone="success" message={texts.codeSentMessage(codeRecipient)} />
      )}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={texts.code}
        maxLength={MAX_LENGTHS.passwordResetConfirmation.code}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        label={texts.newPassword}
        hint={texts.passwordHint(MIN_PASSWORD_LENGTH)}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={texts.submit} />
      <Button
        variant="secondary"
        label={texts.resendCode}
        isLoading={isResending}
        onPress={resendCode}
      />
      <Button
        variant="plain"
        icon={ChevronLeft}
        label={texts.backToSignIn}
        onPress={() => onBack()}
      />
    </AccountLayout>
  );
}
