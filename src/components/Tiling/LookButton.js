import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import {Button} from 'common/Button/Button';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';

export function LookButton({editor: {design, isReadOnly}}) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={Palette}
      label={strings.tiling.chooseLook}
      disabled={isReadOnly}
      onPress={() =>
        navigation.navigate(ROUTES.LOOKS, {projectId: design.projectId})
      }
    />
  );
}
