import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';
import {Button} from 'common/Button/Button';
import {ChipRow} from 'common/Chip/ChipRow';
import {FieldRow} from 'common/Field/FieldRow';
import {Notice} from 'common/Notice/Notice';
import {Panel} from 'common/Panel/Panel';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {SwatchPicker} from 'common/SwatchPicker/SwatchPicker';
import {ProductPicker} from 'components/ProductCard/ProductPicker';
import {FINISHES, getFinishIds} from 'domain/catalogue/finishes';
import {canDetach, detachItem, duplicateItem} from 'domain/placement/addItem';
import {getFamily, getRootItem} from 'domain/placement/family';
import {findStackedItems} from 'domain/placement/hitTest';
import {
  deleteItem,
  resetItemSize,
  setFinish,
  swapProduct,
} from 'domain/placement/itemEdits';
import {findItem, isSpecialSize} from 'domain/placement/items';
import {mirrorItem, setRotation} from 'domain/placement/moveEdits';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {DimensionFields} from './DimensionFields';
import {DoorSwingNotice} from './DoorSwingNotice';
import {IssueList} from './IssueList';
import {filterIssues} from './useDesignIssues';

const text = strings.planner.panel;

const ROTATION_OPTIONS = [0, 90, 180, 270].map(value => ({
  value,
  label: text.formatRotation(value),
}));

function getFinishOptions(shape) {
  return getFinishIds(shape).map(value => ({
    value,
    label: strings.finishes[value],
    colour: FINISHES[value].colour,
  }));
}

function useSubtitle(product) {
  const formatPrice = useFormatMoney();
  return product
    ? [product.code, formatPrice(product.unitPrice)].filter(Boolean).join(' · ')
    : text.obstacleSubtitle;
}

/** The selected item's size, position, finish and actions. Key it by the item's id. */
export function ProductPanel({
  design,
  item,
  issues,
  edits,
  attempt,
  isReadOnly,
  onSelect,
}) {
  const {notifier} = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {id, product} = item;
  const subtitle = useSubtitle(product);
  const stackedItems = findStackedItems(design.items, item);
  const parent = findItem(design.items, item.parentId);
  const familyIssues = filterIssues(
    issues,
    getFamily(design.items, getRootItem(design.items, item)),
  );
  const finishOptions = getFinishOptions(item.shape);
  const runEdit = (edit, ...editArguments) =>
    edits.commitEdit(currentDesign =>
      edit(currentDesign, id, ...editArguments),
    );

  function reportRemovedChildren(proposal) {
    const children =
      proposal?.removedItems.filter(removedItem => removedItem.id !== id) ?? [];
    if (children.length > 0) {
      notifier.showToast({
        type: 'info',
        text: text.removedChildren(children.map(child => child.category)),
      });
    }
  }

  function handleSwap(nextProduct) {
    setIsPickerVisible(false);
    if (nextProduct.id !== product.id) {
      reportRemovedChildren(runEdit(swapProduct, nextProduct));
    }
  }

  function handleDuplicate() {
    const proposal = runEdit(duplicateItem);
    if (proposal) {
      onSelect(proposal.items[0].id);
    }
  }

  function handleDelete() {
    reportRemovedChildren(runEdit(deleteItem));
    onSelect(null);
  }

  const footer = !isReadOnly && (
    <FieldRow>
      <Button
        variant="secondary"
        icon={Copy}
        label={strings.common.duplicate}
        onPress={handleDuplicate}
      />
      <Button
        variant="destructive"
        icon={Trash2}
        label={strings.common.delete}
        onPress={handleDelete}
      />
    </FieldRow>
  );

  return (
    <Panel
      title={product?.name ?? text.obstacleTitle}
      subtitle={subtitle}
      footer={footer}
      onClose={() => onSelect(null)}>
      {stackedItems.length > 1 && (
        <ChipRow
          options={stackedItems.map(other => ({
            value: other.id,
            label: strings.categories[other.category],
          }))}
          value={id}
          onChange={onSelect}
        />
      )}
      <DimensionFields
        design={design}
        item={item}
        edits={edits}
        attempt={attempt}
        isReadOnly={isReadOnly}
      />
      <SegmentedControl
        label={text.rotation}
        options={ROTATION_OPTIONS}
        value={item.placement.rotation}
        disabled={isReadOnly}
        onChange={rotation => runEdit(setRotation, rotation)}
      />
      {finishOptions.length > 0 && (
        <SwatchPicker
          label={text.finish}
          options={finishOptions}
          value={item.finish}
          disabled={isReadOnly}
          onChange={finish => runEdit(setFinish, finish)}
        />
      )}
      <IssueList
        design={design}
        issues={familyIssues}
        edits={edits}
        isReadOnly={isReadOnly}
      />
      {familyIssues.warnings.length === 0 && (
        <DoorSwingNotice
          design={design}
          item={item}
          edits={edits}
          isReadOnly={isReadOnly}
        />
      )}
      {isSpecialSize(item) && (
        <Notice
          message={text.specialSize(product)}
          actionLabel={isReadOnly ? null : text.resetSize}
          onAction={() => runEdit(resetItemSize)}
        />
      )}
      {product && !isReadOnly && (
        <>
          <FieldRow>
            <Button
              variant="secondary"
              icon={FlipHorizontal2}
              label={text.mirror}
              aria-label={text.mirrorLabel}
              onPress={() => runEdit(mirrorItem)}
            />
            <Button
              variant="secondary"
              icon={ArrowLeftRight}
              label={text.swap}
              aria-label={text.swapLabel}
              onPress={() => setIsPickerVisible(true)}
            />
          </FieldRow>
          {parent && canDetach(item) && (
            <Button
              variant="secondary"
              icon={Unlink}
              label={text.detach(parent.category)}
              onPress={() => runEdit(detachItem)}
            />
          )}
          <ProductPicker
            isVisible={isPickerVisible}
            title={text.swapTitle(item.category)}
            categories={[item.category]}
            selectedProductId={product.id}
            onSelect={handleSwap}
            onClose={() => setIsPickerVisible(false)}
          />
        </>
      )}
    </Panel>
  );
}
