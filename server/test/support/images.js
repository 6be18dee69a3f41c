import sharp from 'sharp';

export function createImage({
  width = 40,
  height = 30,
  background = 'teal',
} = {}) {
  return sharp({create: {width, height, channels: 3, background}});
}

export function createJpeg(options) {
  return createImage(options).jpeg().toBuffer();
}
