import {Image, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import picture from 'assets/brand/signIn.jpg';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Logo} from 'common/Logo/Logo';
import {Screen} from 'common/Screen/Screen';
import {Text} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors} from 'theme';
import {styles} from './styles';

const TOP_PICTURE_SHARE = {phone: 0.22, tablet: 0.4};

function Picture({style, children}) {
  return (
    <View style={[styles.picture, style]}>
      <Image
        aria-hidden
        source={picture}
        resizeMode="cover"
        style={styles.image}
      />
      {children}
    </View>
  );
}

/** The frame of the screens before Projects: a picture beside, or above, one form. */
export function AccountLayout({title, message, children}) {
  const {width, height, isPhone} = useLayout();
  const isSplit = !isPhone && width > height;
  const topPictureHeight =
    height * TOP_PICTURE_SHARE[isPhone ? 'phone' : 'tablet'];

  return (
    <Screen edges={[]} backgroundColor={colors.surface} style={styles.row}>
      {isSplit && (
        <Picture style={styles.sidePicture}>
          <View style={styles.tagline}>
            <Text variant="heading" weight="medium" color="onPrimary">
              {strings.account.tagline}
            </Text>
          </View>
        </Picture>
      )}
      <SafeAreaView
        edges={isSplit ? ['top', 'right', 'bottom'] : undefined}
        style={styles.fill}>
        <FormScrollView contentContainerStyle={styles.scrollContent}>
          {!isSplit && <Picture style={{height: topPictureHeight}} />}
          <View style={[styles.formArea, isPhone && styles.phoneFormArea]}>
            <View style={styles.form}>
              <View style={styles.brand}>
                <Logo size={40} lineColor={colors.navigation} />
                <Text variant="heading">{strings.common.appName}</Text>
              </View>
              <View style={styles.titles}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                <Text color="textSecondary">{message}</Text>
              </View>
              {children}
            </View>
          </View>
        </FormScrollView>
      </SafeAreaView>
    </Screen>
  );
}
