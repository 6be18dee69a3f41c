import {useDispatch} from 'react-redux';
import {createId} from 'domain/ids';
import {getImagePath} from 'domain/imageFiles';
import {putRecord} from 'domain/recordChanges';
import {useServices} from 'hooks/useServices';
import {writeRecords} from 'store/records/actions';

/** Returns `savePicture(picture)`, which adds it to the project's gallery or rejects. */
export function useSavePicture(projectId) {
  const {clock, files} = useServices();
  const dispatch = useDispatch();

  return async function savePicture({uri, widthPx, heightPx, method}) {
    const id = createId();
    await files.importFile(uri, getImagePath(id));
    const createdAt = new Date(clock.now()).toISOString();
    const renderImage = {
      id,
      projectId,
      createdAt,
      widthPx,
      heightPx,
      approvedAt: null,
      method,
    };
    if (!dispatch(writeRecords([putRecord('renderImage', renderImage)]))) {
      await files.remove(getImagePath(id));
      throw new Error(`The store refused renderImage ${id}`);
    }
  };
}
