import {useDispatch} from 'react-redux';
import {createId} from 'domain/ids';
import {getImagePath, getTextureUrl} from 'domain/imageFiles';
import {putRecord} from 'domain/recordChanges';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {writeRecords} from 'store/records/actions';

const labels = strings.catalogue.form;

/** Returns `saveProduct(product, photoUri)`, which resolves to whether the product was saved. */
export function useSaveProduct() {
  const dispatch = useDispatch();
  const {files, notifier} = useServices();

  async function importPhoto(photoUri) {
    const imageId = createId();
    await files.importFile(photoUri, getImagePath(imageId));
    return getTextureUrl(imageId);
  }

  return async function saveProduct(product, photoUri) {
    let textureUrl;
    try {
      textureUrl = photoUri ? await importPhoto(photoUri) : product.textureUrl;
    } catch {
      notifier.showToast({type: 'error', text: labels.errors.photoNotSaved});
      return false;
    }
    const isSaved = dispatch(
      writeRecords([putRecord('product', {...product, textureUrl})]),
    );
    if (isSaved) {
      notifier.showToast({type: 'success', text: labels.saved(product.name)});
    }
    return isSaved;
  };
}
