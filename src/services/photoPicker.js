import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const MAX_PHOTO_SIZE_PX = 1024;

/** expo-gl reads only JPEG and PNG, and ignores the EXIF orientation. */
async function convertToUprightJpeg(uri) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
  });
  return result.uri;
}

export const photoPicker = {
  /**
   * Resolves to the URI of a JPEG, or to null when the user cancels. Rejects
   * with `code` 'permission', 'camera_unavailable' or 'others'.
   *
   * @param {'camera' | 'library'} source
   */
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, didCancel, errorCode, errorMessage} = await launchPicker({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIZE_PX,
      maxHeight: MAX_PHOTO_SIZE_PX,
    });
    if (errorCode) {
      throw Object.assign(
        new Error(
          `pickPhoto failed for source ${source}: ${errorMessage ?? errorCode}`,
        ),
        {code: errorCode},
      );
    }
    return didCancel ? null : convertToUprightJpeg(assets[0].uri);
  },
};
