import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useRef} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {StatusBadge} from 'common/Badge/StatusBadge';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {PlanDrawing} from 'drawings/plan/PlanDrawing';
import {useLayout} from 'hooks/useLayout';
import {useTotalText} from 'hooks/useTotalText';
import strings from 'localization/en';
import {selectDesign} from 'store/design/selectors';
import {selectQuoteTotals} from 'store/pricing/selectors';
import {colors, sizes} from 'theme';
import {formatLastEdited} from './formatLastEdited';
import {styles} from './styles';
import {useSelectorWhileFocused} from './useSelectorWhileFocused';

const TABLET_THUMBNAIL_SIZE = {width: 128, height: 92};
const PHONE_THUMBNAIL_SIZE = {width: 84, height: 84};

function renderDeleteAction() {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Trash2 size={sizes.icon} color={colors.onPrimary} />
      <Text variant="label" weight="medium" color="onPrimary">
        {strings.common.delete}
      </Text>
    </View>
  );
}

function Thumbnail({design, size}) {
  return (
    <View aria-hidden style={[styles.thumbnail, size]}>
      {design ? (
        <PlanDrawing design={design} {...size} isThumbnail />
      ) : (
        <Ruler size={28} strokeWidth={1.5} color={colors.textSecondary} />
      )}
    </View>
  );
}

function RowContent({
  summary,
  design,
  total,
  nowMs,
  canDelete,
  onOpen,
  onOpenMenu,
  onDelete,
}) {
  const {id, customerName, roomName, siteRef, status, updatedAt} = summary;
  const {isPhone, hasSidePanel: hasColumns} = useLayout();
  const swipeableRef = useRef(null);

  const lastEdited = formatLastEdited(updatedAt, nowMs);
  const totalStyle = design
    ? {weight: 'semiBold'}
    : {variant: 'label', color: 'textSecondary'};

  function handleSwipe() {
    swipeableRef.current.close();
    onDelete(id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canDelete}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={handleSwipe}>
      <View style={styles.row}>
        <Touchable
          aria-label={[
            customerName,
            roomName,
            strings.common.statuses[status],
            total,
            lastEdited,
          ].join(', ')}
          onPress={() => onOpen(id)}
          style={styles.rowContent}>
          <Thumbnail
            design={design}
            size={isPhone ? PHONE_THUMBNAIL_SIZE : TABLET_THUMBNAIL_SIZE}
          />
          <View style={styles.names}>
            <Text
              variant={isPhone ? 'body' : 'heading'}
              weight="semiBold"
              numberOfLines={1}>
              {customerName}
            </Text>
            <Text
              variant={isPhone ? 'caption' : 'label'}
              color="textSecondary"
              numberOfLines={1}>
              {[roomName, siteRef].filter(Boolean).join(' · ')}
            </Text>
            {!hasColumns && (
              <>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {lastEdited}
                </Text>
                <View style={styles.details}>
                  <StatusBadge status={status} />
                  <Text {...totalStyle}>{total}</Text>
                </View>
              </>
            )}
          </View>
          {hasColumns && (
            <>
              <Text
                variant="label"
                color="textSecondary"
                style={styles.timeColumn}>
                {lastEdited}
              </Text>
              <View style={styles.statusColumn}>
                <StatusBadge status={status} />
              </View>
              <Text {...totalStyle} align="right" style={styles.totalColumn}>
                {total}
              </Text>
            </>
          )}
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          color="textSecondary"
          label={strings.projects.actionsFor(`${customerName}, ${roomName}`)}
          onPress={() => onOpenMenu(id)}
        />
      </View>
    </Swipeable>
  );
}

function RowWithDesign(props) {
  const {id} = props.summary;
  const design = useSelectorWhileFocused(state => selectDesign(state, id));
  const totals = useSelectorWhileFocused(state => selectQuoteTotals(state, id));
  const total = useTotalText(totals);
  return (
    <RowContent
      {...props}
      design={design}
      total={design ? total : strings.projects.notMeasured}
    />
  );
}

/** A design that cannot be drawn or priced leaves a plain row, so that the other projects still open. */
export const ProjectRow = memo(function ProjectRowBoundary(props) {
  return (
    <ErrorBoundary
      resetKeys={[props.summary]}
      fallback={<RowContent {...props} design={null} total="" />}>
      <RowWithDesign {...props} />
    </ErrorBoundary>
  );
});
