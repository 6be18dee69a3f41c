import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {putRecord} from 'domain/recordChanges';
import {
  getUsualFixtureIds,
  listPlacedFixtureIds,
} from 'domain/suggestions/fixtures';
import {useApplyAndReturn} from 'hooks/useApplyAndReturn';
import {useBackButton} from 'hooks/useBackButton';
import strings from 'localization/en';
import {selectDesign} from 'store/design/selectors';
import {selectProductsByShape} from 'store/guidance/selectors';
import {colors} from 'theme';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {RequestStep} from './RequestStep';
import {ResultsStep} from './ResultsStep';
import {styles} from './styles';

const labels = strings.suggestions;

function createInitialRequest(design) {
  const placedFixtureIds = listPlacedFixtureIds(design);
  return {
    fixtureIds: getUsualFixtureIds(design.outline.areaMm2).filter(
      id => !placedFixtureIds.includes(id),
    ),
    soilPipe: design.room.soilPipe,
  };
}

export function SuggestionsScreen({navigation, route}) {
  const {projectId} = route.params;
  const design = useSelector(state => selectDesign(state, projectId));
  const catalogue = useSelector(selectProductsByShape);
  const applyAndReturn = useApplyAndReturn(projectId);
  const [request, setRequest] = useState(() => createInitialRequest(design));
  const [showsResults, setShowsResults] = useState(false);
  const showRequest = () => setShowsResults(false);
  useBackButton(showRequest, showsResults);

  function applyLayout(layout) {
    applyAndReturn(
      [
        ...layout.changes,
        putRecord('room', {...design.room, soilPipe: request.soilPipe}),
      ],
      labels.applied,
    );
  }

  return (
    <Screen backgroundColor={colors.surface}>
      {showsResults ? (
        <ScreenHeader
          title={labels.resultsTitle}
          subtitle={labels.resultsMessage}
          onBack={showRequest}
        />
      ) : (
        <ScreenHeader
          title={labels.title}
          onClose={() => navigation.goBack()}
        />
      )}
      <AccountBanner />
      <View style={styles.body}>
        {showsResults ? (
          <ResultsStep
            design={design}
            catalogue={catalogue}
            request={request}
            onBack={showRequest}
            onApply={applyLayout}
          />
        ) : (
          <RequestStep
            design={design}
            catalogue={catalogue}
            request={request}
            onChange={setRequest}
            onSubmit={() => setShowsResults(true)}
          />
        )}
      </View>
    </Screen>
  );
}
