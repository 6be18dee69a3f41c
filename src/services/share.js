import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';

export const share = {
  /** Opens the system share sheet. Resolves when it closes, also on cancel. */
  async shareImage({uri, title}) {
    // On Android, react-native-share's file provider exposes the cache directory only.
    const sharedFile = new File(Paths.cache, `Plumbline-${Date.now()}.jpg`);
    await new File(uri).copy(sharedFile);
    await Share.open({
      url: sharedFile.uri,
      type: 'image/jpeg',
      title,
      subject: title,
      failOnCancel: false,
    });
  },
};
