import Scaling from 'lucide-react-native/icons/scaling';
import {useEffect, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Notice} from 'common/Notice/Notice';
import {suggestLayouts} from 'domain/suggestions/suggestLayouts';
import strings from 'localization/en';
import {LayoutCard} from './LayoutCard';
import {styles} from './styles';

const labels = strings.suggestions;

// The search blocks the JavaScript thread, so the spinner is drawn first.
const SEARCH_DELAY_MS = 50;

/** Returns the search result for the current arguments, or null while it is pending. */
function useSuggestions(design, catalogue, request) {
  const [search, setSearch] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const designWithPipe = {
        ...design,
        room: {...design.room, soilPipe: request.soilPipe},
      };
      setSearch({
        design,
        result: suggestLayouts(designWithPipe, {
          fixtureIds: request.fixtureIds,
          catalogue,
        }),
      });
    }, SEARCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [catalogue, design, request]);
  return search?.design === design ? search.result : null;
}

function describeCompactOffer({layouts, omittedFixtureIds}) {
  const descriptions = layouts[0].fixtures
    .filter(fixture => fixture.isCompact)
    .map(({item}) =>
      item.category === 'showerFitting'
        ? labels.showerOverBath
        : labels.smallerProduct(item.product),
    );
  return labels.smallerFits(descriptions, omittedFixtureIds.length === 0);
}

export function ResultsStep({design, catalogue, request, onBack, onApply}) {
  const result = useSuggestions(design, catalogue, request);
  const [showsCompact, setShowsCompact] = useState(false);
  if (!result) {
    return <LoadingState message={labels.searching} />;
  }

  const {layouts, omittedFixtureIds, compactResult} =
    (showsCompact && result.compactResult) || result;
  const omissionMessage =
    omittedFixtureIds.length > 0 && labels.noRoomFor(omittedFixtureIds);
  const offerMessage = compactResult && describeCompactOffer(compactResult);
  const showCompact = () => setShowsCompact(true);

  if (layouts.length === 0) {
    return (
      <EmptyState
        icon={Scaling}
        title={omissionMessage || labels.nothingFitsTitle}
        message={offerMessage ?? labels.nothingFitsMessage}>
        <Button
          variant="secondary"
          label={labels.changeRequest}
          onPress={onBack}
        />
        {compactResult && (
          <Button label={labels.showSmaller} onPress={showCompact} />
        )}
      </EmptyState>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.results}>
      {omissionMessage && (
        <Notice
          tone="warning"
          message={[omissionMessage, offerMessage].filter(Boolean).join(' ')}
          actionLabel={
            compactResult ? labels.showSmaller : labels.changeRequest
          }
          onAction={compactResult ? showCompact : onBack}
        />
      )}
      <View style={styles.layoutGrid}>
        {layouts.map((layout, index) => (
          <LayoutCard
            key={layout.changes[0].id}
            design={design}
            layout={layout}
            index={index}
            onApply={onApply}
          />
        ))}
      </View>
    </ScrollView>
  );
}
