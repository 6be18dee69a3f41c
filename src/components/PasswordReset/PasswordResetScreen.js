import {useState} from 'react';
import {CodeRequestStep} from './CodeRequestStep';
import {NewPasswordStep} from './NewPasswordStep';

/** Resets a password by mailed code. A new account starts with the code from its welcome mail. */
export function PasswordResetScreen({navigation, route}) {
  const {email = '', isNewAccount = false} = route.params ?? {};
  const [codeEntry, setCodeEntry] = useState(
    isNewAccount ? {email, isCodeSent: false} : null,
  );

  return codeEntry ? (
    <NewPasswordStep
      {...codeEntry}
      isNewAccount={isNewAccount}
      onBack={navigation.goBack}
    />
  ) : (
    <CodeRequestStep
      email={email}
      onContinue={setCodeEntry}
      onBack={navigation.goBack}
    />
  );
}
