import {useState} from 'react';
import {ApiError} from 'api/client';
import {useApi} from 'hooks/useApi';
import {useServices} from 'hooks/useServices';

const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

const NO_UPLOAD = {
  fileName: null,
  uploadId: null,
  isUploading: false,
  error: null,
};

/** Picks a file and uploads it. `upload` is {fileName, uploadId, isUploading, error}. */
export function usePriceListUpload() {
  const api = useApi();
  const {documentPicker} = useServices();
  const [upload, setUpload] = useState(NO_UPLOAD);

  async function uploadFile({name: fileName, sizeBytes, readBytes}) {
    if (sizeBytes === 0 || sizeBytes > MAX_FILE_SIZE_BYTES) {
      setUpload({
        ...NO_UPLOAD,
        error: {code: sizeBytes === 0 ? 'priceListEmpty' : 'payloadTooLarge'},
      });
      return;
    }
    setUpload({...NO_UPLOAD, fileName, isUploading: true});
    const {uploadId} = await api.uploadPriceList(await readBytes());
    setUpload({...NO_UPLOAD, fileName, uploadId});
  }

  async function chooseFile() {
    try {
      const file = await documentPicker.pickDocument();
      if (file) {
        await uploadFile(file);
      }
    } catch (error) {
      setUpload({
        ...NO_UPLOAD,
        error: error instanceof ApiError ? error : {code: 'fileUnreadable'},
      });
    }
  }

  return {upload, chooseFile, clearUpload: () => setUpload(NO_UPLOAD)};
}
