import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Text} from 'common/Text/Text';
import {PlanDrawing} from 'drawings/plan/PlanDrawing';
import {useLayout} from 'hooks/useLayout';
import {useProposalTotal} from 'hooks/useProposalTotal';
import strings from 'localization/en';
import {ProposalPrice} from './ProposalPrice';
import {styles} from './styles';

const labels = strings.suggestions;

export function LayoutCard({design, layout, index, onApply}) {
  const {proposedDesign, ...price} = useProposalTotal(design, layout.changes);
  const name = labels.layoutName(index + 1);
  const {isPhone, hasSidePanel} = useLayout();
  const hasTwoColumns = !isPhone && !hasSidePanel;
  const isBest = index === 0;
  return (
    <Card
      isPadded={false}
      style={[styles.layoutCard, hasTwoColumns && styles.halfWidthCard]}>
      <MeasuredView style={styles.layoutPlan}>
        {size => <PlanDrawing design={proposedDesign} {...size} />}
      </MeasuredView>
      <View style={styles.layoutDetails}>
        <View style={styles.layoutTitle}>
          <Text variant="heading">{name}</Text>
          {isBest && <Badge tone="success" label={labels.bestFit} />}
          <View style={styles.fill} />
          <ProposalPrice {...price} />
        </View>
        <Text
          variant="label"
          color="textSecondary"
          style={styles.layoutFixtures}>
          {layout.fixtures.map(({item}) => item.product.name).join(' · ')}
        </Text>
        <Button
          variant={isBest ? 'primary' : 'secondary'}
          label={labels.useLayout}
          aria-label={labels.useLayoutNamed(name)}
          onPress={() => onApply(layout)}
        />
      </View>
    </Card>
  );
}
