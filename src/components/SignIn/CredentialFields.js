import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {IconButton} from 'common/IconButton/IconButton';
import {FormTextField} from 'common/TextField/FormTextField';
import {MAX_LENGTHS} from 'domain/fieldLimits';
import strings from 'localization/en';
import {styles} from './styles';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label={strings.account.email}
      maxLength={MAX_LENGTHS.credentials.email}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={strings.account.password}
      maxLength={MAX_LENGTHS.credentials.password}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={
            isRevealed
              ? strings.account.hidePassword
              : strings.account.showPassword
          }
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.passwordToggle}
        />
      }
      {...fieldProps}
    />
  );
}
