import {useDispatch, useSelector} from 'react-redux';
import {useApi} from 'hooks/useApi';
import strings from 'localization/en';
import {selectUser} from 'store/session/selectors';
import {renewToken, signOut} from 'store/session/slice';
import {PasswordField} from './CredentialFields';
import {passwordSchema} from './credentialSchemas';
import {SubmitButton} from './SubmitButton';
import {useAccountForm} from './useAccountForm';

const FIELD_ERRORS = {
  invalidCredentials: {
    name: 'password',
    message: strings.account.requestErrors.wrongPassword,
  },
};

/** Replaces an expired token without closing the account. */
export function PasswordRenewalForm({autoFocus}) {
  const api = useApi();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);

  async function renewSession({password}) {
    const session = await api.signIn({email: user.email, password});
    // The address can now belong to a new account, which must not receive these records.
    dispatch(
      session.user.id === user.id ? renewToken(session.token) : signOut(),
    );
  }

  const form = useAccountForm({
    schema: passwordSchema,
    defaultValues: {password: ''},
    fieldErrorsByCode: FIELD_ERRORS,
    sendRequest: renewSession,
  });

  return (
    <>
      <PasswordField
        control={form.control}
        hint={strings.account.renewal.hint}
        autoFocus={autoFocus}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={strings.account.renewal.submit} />
    </>
  );
}
