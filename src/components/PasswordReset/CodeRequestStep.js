import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {Button} from 'common/Button/Button';
import {useApi} from 'hooks/useApi';
import strings from 'localization/en';
import {AccountLayout} from '../SignIn/AccountLayout';
import {EmailField} from '../SignIn/CredentialFields';
import {emailSchema} from '../SignIn/credentialSchemas';
import {SubmitButton} from '../SignIn/SubmitButton';
import {useAccountForm} from '../SignIn/useAccountForm';

const texts = strings.account.reset;

export function CodeRequestStep({email, onContinue, onBack}) {
  const api = useApi();
  const form = useAccountForm({
    schema: emailSchema,
    defaultValues: {email},
    async sendRequest(values) {
      await api.requestPasswordReset(values.email);
      onContinue({email: values.email, isCodeSent: true});
    },
  });

  return (
    <AccountLayout title={texts.requestTitle} message={texts.requestMessage}>
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={texts.sendCode} />
      <Button
        variant="secondary"
        label={texts.haveCode}
        onPress={() =>
          onContinue({email: form.getValues('email'), isCodeSent: false})
        }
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
