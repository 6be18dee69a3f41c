import {zodResolver} from '@hookform/resolvers/zod';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useState} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {Panel} from 'common/Panel/Panel';
import {isGenericProduct} from 'domain/catalogue/productEdits';
import {getSalesUnit} from 'domain/pricing/salesUnit';
import {useFormatMoney} from 'hooks/useFormatMoney';
import strings from 'localization/en';
import {selectProductEditConflicts} from 'store/catalogue/selectors';
import {
  selectProducts,
  selectProductsById,
  selectProjectsUsingProduct,
} from 'store/records/selectors';
import {selectIsReadOnly, selectUserId} from 'store/session/selectors';
import {ProductPicture} from '../ProductCard/ProductPicture';
import {DeleteProductDialog} from './DeleteProductDialog';
import {ProductFields} from './ProductFields';
import {
  applyFormValues,
  buildPreviewProduct,
  createProductSchema,
  getFormValues,
} from './productForm';
import {SizeConflictDialog} from './SizeConflictDialog';
import {styles} from './styles';
import {useSaveProduct} from './useSaveProduct';

const labels = strings.catalogue.form;

function describeDraft(draft, formatPrice) {
  const {formatFullSize, formatPriceUnit} = strings.catalogue;
  const {unit, unitPrice} = getSalesUnit(draft);
  const unitText = unitPrice === null ? '' : formatPriceUnit(unit);
  return `${formatFullSize(draft)}\n${formatPrice(unitPrice)}${unitText}`;
}

function ProductActions({
  product,
  isNew,
  isGeneric,
  isSaving,
  onDuplicate,
  onDelete,
  onSave,
}) {
  const isUnedited = product.clientModifiedAt === 0;
  return (
    <View style={styles.actions}>
      {!isNew && !isUnedited && (
        <IconButton
          isOutlined
          icon={isGeneric ? RotateCcw : Trash2}
          color="error"
          label={isGeneric ? labels.reset : strings.common.delete}
          onPress={onDelete}
          style={styles.actionButton}
        />
      )}
      {!isNew && (
        <IconButton
          isOutlined
          icon={Copy}
          label={strings.common.duplicate}
          onPress={onDuplicate}
          style={styles.actionButton}
        />
      )}
      <Button
        label={labels.save}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.fill}
      />
    </View>
  );
}

/**
 * The form for one product, under a heading that previews it; key it by the
 * product's id. `onDone` follows a save (with the product) or a deletion, and
 * `onClose` asks to leave without either.
 */
export function ProductPanel({
  product: openedProduct,
  isNew,
  onDirtyChange,
  onDuplicate,
  onDone,
  onClose,
}) {
  const store = useStore();
  const products = useSelector(selectProducts);
  const product = useSelector(
    state => selectProductsById(state)[openedProduct.id] ?? openedProduct,
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const userId = useSelector(selectUserId);
  const isInUse = useSelector(
    state => selectProjectsUsingProduct(state, product.id).length > 0,
  );
  const formatPrice = useFormatMoney();
  const saveProduct = useSaveProduct();
  const [isDeleting, setIsDeleting] = useState(false);
  const [pendingSave, setPendingSave] = useState(null);
  const form = useForm({
    resolver: zodResolver(createProductSchema(product, products)),
    // A sync or an import updates the fields that the user has not edited.
    values: getFormValues(product),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
  const {isDirty, isSubmitting} = form.formState;
  const values = useWatch({control: form.control});
  const draft = buildPreviewProduct(product, values);
  const isGeneric = isGenericProduct(product, userId);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function completeSave({editedProduct, photoUri}) {
    setPendingSave(null);
    if (await saveProduct(editedProduct, photoUri)) {
      onDone(editedProduct);
    }
  }

  const submitForm = form.handleSubmit(async parsedValues => {
    const editedProduct = applyFormValues(product, parsedValues);
    const save = {editedProduct, photoUri: parsedValues.photoUri};
    const affectedProjects = selectProductEditConflicts(
      store.getState(),
      editedProduct,
    );
    if (affectedProjects.length > 0) {
      setPendingSave({...save, affectedProjects});
    } else {
      await completeSave(save);
    }
  });

  return (
    <Panel
      isFooterPinned
      leading={
        <ProductPicture
          product={draft}
          photoUri={values.photoUri}
          style={styles.previewPicture}
        />
      }
      title={draft.name || labels.newTitle}
      subtitle={describeDraft(draft, formatPrice)}
      onClose={onClose}
      footer={
        !isReadOnly && (
          <ProductActions
            product={product}
            isNew={isNew}
            isGeneric={isGeneric}
            isSaving={isSubmitting}
            onDuplicate={() => onDuplicate(product)}
            onDelete={() => setIsDeleting(true)}
            onSave={isNew || isDirty ? submitForm : onClose}
          />
        )
      }>
      <FormProvider {...form}>
        <ProductFields
          draft={draft}
          hasPhoto={Boolean(values.photoUri ?? values.textureUrl)}
          isNew={isNew}
          isGeneric={isGeneric}
          isInUse={isInUse}
          disabled={isReadOnly}
        />
      </FormProvider>
      {isDeleting && (
        <DeleteProductDialog
          product={product}
          isGeneric={isGeneric}
          onDeleted={onDone}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {pendingSave && (
        <SizeConflictDialog
          product={pendingSave.editedProduct}
          affectedProjects={pendingSave.affectedProjects}
          onConfirm={() => completeSave(pendingSave)}
          onCancel={() => setPendingSave(null)}
        />
      )}
    </Panel>
  );
}
