import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useEffect} from 'react';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Screen} from 'common/Screen/Screen';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';

export function RecoveryScreen({onContinue}) {
  const {launchScreen} = useServices();
  const {title, message, action} = strings.common.recovery;

  useEffect(() => {
    launchScreen.hide();
  }, [launchScreen]);

  return (
    <Screen>
      <EmptyState icon={LifeBuoy} title={title} message={message}>
        <Button label={action} onPress={() => onContinue()} />
      </EmptyState>
    </Screen>
  );
}
