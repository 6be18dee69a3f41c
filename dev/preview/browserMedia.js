import {toJpeg} from 'html-to-image';

const MAX_PHOTO_SIZE_PX = 1024;

function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const photoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(
      1,
      MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      bitmap.width * scale,
      bitmap.height * scale,
    );
    canvas
      .getContext('2d')
      .drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(
      await canvas.convertToBlob({type: 'image/jpeg'}),
    );
  },
};

export const documentPicker = {
  async pickDocument() {
    const file = await chooseFile('');
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};

export const viewCapture = {
  captureView: viewRef =>
    toJpeg(viewRef.current ?? viewRef, {backgroundColor: '#FFFFFF'}),
};

/** Downloads the image, in place of the share sheet. */
export const share = {
  async shareImage({uri, title}) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: `${title}.jpg`,
    }).click();
  },
};
