import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {useApi} from 'hooks/useApi';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {signIn} from 'store/session/slice';
import {AccountLayout} from './AccountLayout';
import {EmailField, PasswordField} from './CredentialFields';
import {signInSchema} from './credentialSchemas';
import {styles} from './styles';
import {SubmitButton} from './SubmitButton';
import {useAccountForm} from './useAccountForm';

const texts = strings.account.signIn;

const FIELD_ERRORS = {
  invalidCredentials: {
    name: 'password',
    message: strings.account.requestErrors.invalidCredentials,
  },
};

export function SignInScreen({navigation}) {
  const api = useApi();
  const dispatch = useDispatch();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    fieldErrorsByCode: FIELD_ERRORS,
    sendRequest: async credentials =>
      dispatch(signIn(await api.signIn(credentials))),
  });

  function openPasswordReset(isNewAccount) {
    navigation.navigate(ROUTES.PASSWORD_RESET, {
      email: form.getValues('email'),
      isNewAccount,
    });
  }

  return (
    <AccountLayout title={texts.title} message={texts.message}>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
      <Button
        variant="plain"
        label={texts.forgotPassword}
        onPress={() => openPasswordReset(false)}
        style={styles.forgotPassword}
      />
      <SubmitButton form={form} label={texts.submit} />
      <View style={styles.footer}>
        <Text color="textSecondary">{texts.newAccountPrompt}</Text>
        <Button
          variant="plain"
          label={texts.newAccount}
          onPress={() => openPasswordReset(true)}
        />
      </View>
    </AccountLayout>
  );
}
