import {useIsFocused} from '@react-navigation/native';
import Bath from 'lucide-react-native/icons/bath';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ChipRow} from 'common/Chip/ChipRow';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {GestureHint} from 'common/GestureHint/GestureHint';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {SearchField} from 'common/SearchField/SearchField';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectProjectSummaries} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {selectSyncStatus} from 'store/sync/selectors';
import {getHomeGutter, HomeHeader, HomeShell} from '../HomeShell/HomeShell';
import {useRoomDraftCleanup} from '../RoomWizard/useRoomDraft';
import {filterProjects} from './filterProjects';
import {ProjectList} from './ProjectList';
import {styles} from './styles';
import {useSelectorWhileFocused} from './useSelectorWhileFocused';

const NO_FILTER = {query: '', status: null};

const STATUS_OPTIONS = [
  {value: null, label: strings.projects.allStatuses},
  ...Object.entries(strings.common.statuses).map(([value, label]) => ({
    value,
    label,
  })),
];

function ProjectsContent({onCreate}) {
  const [filter, setFilter] = useState(NO_FILTER);
  const isFocused = useIsFocused();
  const {isPhone} = useLayout();
  const summaries = useSelectorWhileFocused(selectProjectSummaries);
  const isDownloading = useSelector(
    state => selectSyncStatus(state) === 'downloading',
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterProjects(summaries, deferredFilter),
    [summaries, deferredFilter],
  );
  const gutter = getHomeGutter(isPhone);

  const newProjectButton = (
    <Button
      label={strings.projects.newProject}
      icon={Plus}
      disabled={isReadOnly}
      onPress={onCreate}
    />
  );

  if (summaries.length === 0) {
    return (
      <>
        <HomeHeader title={strings.projects.title} />
        {isDownloading ? (
          <LoadingState message={strings.projects.loadingProjects} />
        ) : (
          <EmptyState
            icon={Bath}
            title={strings.projects.emptyTitle}
            message={strings.projects.emptyMessage}>
            {newProjectButton}
          </EmptyState>
        )}
      </>
    );
  }

  const searchField = (
    <SearchField
      placeholder={strings.projects.searchPlaceholder}
      value={filter.query}
      onChangeText={query => setFilter({...filter, query})}
      style={!isPhone && styles.search}
    />
  );

  return (
    <>
      <HomeHeader title={strings.projects.title}>
        {!isPhone && searchField}
        {newProjectButton}
      </HomeHeader>
      <View style={[styles.filters, {paddingHorizontal: gutter}]}>
        {isPhone && searchField}
        <ChipRow
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={status => setFilter({...filter, status})}
        />
      </View>
      <View style={styles.body}>
        <ProjectList
          summaries={matches}
          gutter={gutter}
          emptyState={
            <EmptyState
              icon={SearchX}
              title={strings.projects.noMatchesTitle}
              message={strings.projects.noMatchesMessage}>
              <Button
                variant="secondary"
                label={strings.projects.showAll}
                onPress={() => setFilter(NO_FILTER)}
              />
            </EmptyState>
          }
        />
        {isFocused && !isReadOnly && (
          <GestureHint
            hintId="swipeProject"
            text={strings.projects.swipeHint}
          />
        )}
      </View>
    </>
  );
}

export function ProjectsScreen({navigation}) {
  useRoomDraftCleanup();
  return (
    <HomeShell>
      <ProjectsContent
        onCreate={() => navigation.navigate(ROUTES.PROJECT_DETAILS)}
      />
    </HomeShell>
  );
}
