import sharp from 'sharp';
import {ApiError} from '../http/ApiError.js';

const MAXIMUM_INPUT_PIXEL_COUNT = 25_000_000;

// Uploads reach no decoder but these two.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'],
});

/** Decodes an upload and returns it as an upright sRGB JPEG without metadata, such as location. */
export async function encodeImage(content, maximumSidePx) {
  try {
    return await sharp(content, {limitInputPixels: MAXIMUM_INPUT_PIXEL_COUNT})
      .autoOrient()
      .resize(maximumSidePx, maximumSidePx, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
      .toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalidImage',
      `The body is not a complete JPEG or PNG of at most 25 megapixels: ${error.message}`,
    );
  }
}
