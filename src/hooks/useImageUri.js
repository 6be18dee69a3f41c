import {useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {getImagePath} from 'domain/imageFiles';
import {requestImages, selectImageStatus} from 'store/images/slice';
import {useServices} from './useServices';

/**
 * Returns image id → file URI for the images that are on the device, and
 * downloads the others. The result keeps its identity until an entry changes.
 */
export function useImageUris(imageIds) {
  const {files} = useServices();
  const dispatch = useDispatch();
  const idList = imageIds.join();

  useEffect(() => {
    if (idList) {
      dispatch(requestImages(idList.split(',')));
    }
  }, [idList, dispatch]);

  return useSelector(
    state =>
      Object.fromEntries(
        imageIds
          .filter(id => selectImageStatus(state, id) === 'stored')
          .map(id => [id, files.getUri(getImagePath(id))]),
      ),
    shallowEqual,
  );
}

/** Returns an image's file URI, or null until the file is on the device. */
export function useImageUri(imageId) {
  return useImageUris(imageId ? [imageId] : [])[imageId] ?? null;
}
