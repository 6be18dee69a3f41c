import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {OptionCard} from 'common/OptionCard/OptionCard';
import {Panel} from 'common/Panel/Panel';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {FIXTURES, listPlacedFixtureIds} from 'domain/suggestions/fixtures';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors} from 'theme';
import {ProductPicture} from '../ProductCard/ProductPicture';
import {SoilPipePlan} from './SoilPipePlan';
import {styles} from './styles';

const labels = strings.suggestions;

const PANEL_WIDTH = 400;

/** Ticking one of these clears the other. */
const ALTERNATIVE_FIXTURE_IDS = {basin: 'vanity', vanity: 'basin'};

function getPictureShapeId(fixtureId) {
  return fixtureId === 'shower'
    ? 'enclosureSquare'
    : FIXTURES[fixtureId].standardShapeIds[0];
}

function FixtureCard({fixtureId, product, isChecked, isPlaced, onPress}) {
  const {isPhone} = useLayout();
  return (
    <OptionCard
      role="checkbox"
      label={labels.fixtures[fixtureId]}
      description={isPlaced && labels.alreadyPlaced}
      isSelected={isChecked}
      disabled={isPlaced}
      onPress={onPress}
      style={[styles.fixtureCard, isPhone && styles.phoneFixtureCard]}>
      <ProductPicture product={product} style={styles.fixturePicture} />
      {isChecked && (
        <CircleCheck
          size={22}
          color={colors.surface}
          fill={colors.selection}
          style={styles.fixtureCheck}
        />
      )}
    </OptionCard>
  );
}

/** Collects `request`: {fixtureIds, soilPipe}. */
export function RequestStep({design, catalogue, request, onChange, onSubmit}) {
  const {fixtureIds, soilPipe} = request;
  const placedFixtureIds = listPlacedFixtureIds(design);

  function toggleFixture(fixtureId) {
    const otherIds = fixtureIds.filter(
      id => id !== fixtureId && id !== ALTERNATIVE_FIXTURE_IDS[fixtureId],
    );
    onChange({
      ...request,
      fixtureIds: fixtureIds.includes(fixtureId)
        ? otherIds
        : [...otherIds, fixtureId],
    });
  }

  const panel = (
    <Panel
      title={labels.requestTitle}
      subtitle={labels.requestMessage}
      isFooterPinned
      footer={
        <Button
          label={labels.showLayouts}
          trailingIcon={ArrowRight}
          disabled={fixtureIds.length === 0}
          onPress={onSubmit}
        />
      }>
      <View style={styles.fixtureGrid}>
        {Object.keys(labels.fixtures).map(fixtureId => (
          <FixtureCard
            key={fixtureId}
            fixtureId={fixtureId}
            product={catalogue.genericByShapeId[getPictureShapeId(fixtureId)]}
            isChecked={fixtureIds.includes(fixtureId)}
            isPlaced={placedFixtureIds.includes(fixtureId)}
            onPress={() => toggleFixture(fixtureId)}
          />
        ))}
      </View>
    </Panel>
  );

  return (
    <PanelLayout panel={panel} panelWidth={PANEL_WIDTH} sheetHeight="58%">
      <SoilPipePlan
        design={design}
        soilPipe={soilPipe}
        onChange={nextSoilPipe =>
          onChange({...request, soilPipe: nextSoilPipe})
        }
      />
    </PanelLayout>
  );
}
