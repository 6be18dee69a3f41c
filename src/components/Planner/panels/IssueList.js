import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {Notice} from 'common/Notice/Notice';
import {CLEARANCE_SIZES} from 'domain/placement/clearance';
import {findItem} from 'domain/placement/items';
import {addSuitableTap, findRemedy} from 'domain/placement/remedies';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {styles} from './styles';

const text = strings.planner;

function ConflictNotice({design, conflict, isReadOnly, onSelect}) {
  const navigation = useNavigation();
  if (conflict.type === 'opening') {
    const opening = design.openings.find(({id}) => id === conflict.openingId);
    return (
      <Notice
        tone="error"
        message={text.conflicts.opening(opening.type)}
        actionLabel={isReadOnly ? null : text.conflicts.editRoom}
        onAction={() =>
          navigation.navigate(ROUTES.ROOM_WIZARD, {projectId: design.projectId})
        }
      />
    );
  }
  const {category} = findItem(design.items, conflict.placementId);
  return (
    <Notice
      tone="error"
      message={text.conflicts[conflict.type](
        category,
        findItem(design.items, conflict.otherPlacementId)?.category,
      )}
      actionLabel={onSelect && text.conflicts.showItem(category)}
      onAction={() => onSelect(conflict.placementId)}
    />
  );
}

/** Searching for a free position takes a few milliseconds, so it is deferred until the plan has updated. */
function useRemedyLabel(design, warning, isEnabled) {
  const request = useDeferredValue(
    useMemo(() => ({design, warning}), [design, warning]),
    null,
  );
  return useMemo(() => {
    if (!isEnabled || request === null) {
      return null;
    }
    if (request.warning.type === 'noTap') {
      return text.remedies.addTap;
    }
    const remedy = findRemedy(request.design, request.warning);
    return (
      remedy &&
      text.remedies[remedy.type](
        findItem(request.design.items, remedy.placementId)?.category,
      )
    );
  }, [request, isEnabled]);
}

function proposeRemedy(design, warning) {
  return warning.type === 'noTap'
    ? addSuitableTap(design, warning.placementId)
    : {changes: findRemedy(design, warning)?.changes ?? []};
}

function WarningNotice({design, warning, edits, isReadOnly}) {
  const remedyLabel = useRemedyLabel(design, warning, !isReadOnly);
  const {category} = findItem(design.items, warning.placementId);
  const message = text.warnings[warning.type](
    category,
    findItem(design.items, warning.otherPlacementId)?.category,
    CLEARANCE_SIZES[category],
  );
  return (
    <Notice
      tone="warning"
      message={message}
      actionLabel={remedyLabel}
      onAction={() =>
        edits.commitEdit(currentDesign => proposeRemedy(currentDesign, warning))
      }
    />
  );
}

function getIssueKey(issue) {
  return [
    issue.type,
    issue.placementId,
    issue.otherPlacementId,
    issue.openingId,
  ].join();
}

/** Conflicts, then warnings with their remedies. With `onSelect`, a conflict offers to select its item. */
export function IssueList({issues: {conflicts, warnings}, ...noticeProps}) {
  if (conflicts.length + warnings.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      {conflicts.map(conflict => (
        <ConflictNotice
          key={getIssueKey(conflict)}
          conflict={conflict}
          {...noticeProps}
        />
      ))}
      {warnings.map(warning => (
        <WarningNotice
          key={getIssueKey(warning)}
          warning={warning}
          {...noticeProps}
        />
      ))}
    </View>
  );
}
