import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';

/** The quote total that a layout or look would give, from useProposalTotal. */
export function ProposalPrice({total, unpricedCount, lineCount}) {
  const formatMoney = useFormatMoney();
  const hasPrice = unpricedCount < lineCount;
  return (
    <View>
      <Text weight="semiBold" align="right">
        {formatMoney(hasPrice ? total : null)}
      </Text>
      {hasPrice && (
        <Text
          variant="caption"
          color={unpricedCount > 0 ? 'warning' : 'textSecondary'}
          align="right">
          {unpricedCount > 0
            ? strings.navigation.totalWithUnpriced(unpricedCount)
            : strings.navigation.total}
        </Text>
      )}
    </View>
  );
}
