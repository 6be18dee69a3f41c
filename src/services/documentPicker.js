import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';

export const documentPicker = {
  /**
   * Resolves to the chosen file, or to null when the user cancels. Every type is
   * offered, because mail apps and cloud drives label CSV files inconsistently.
   */
  async pickDocument() {
    const {assets, canceled} = await getDocumentAsync();
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },
};
