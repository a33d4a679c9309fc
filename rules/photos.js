const MEGA = 1_000_000;

/** Set above what phones produce: the largest take 200 megapixels, as a plain JPEG. */
export const PHOTO_LIMITS = {
  bytes: 50 * MEGA,
  jpegPixels: 210 * MEGA,
  // PNG, WebP and progressive JPEG may have to be held in memory whole.
  otherPixels: 50 * MEGA,
  perDay: 200,
};

const PATH = '/api/photos/';

export const PHOTO_URL = new RegExp(`^${PATH}[\\w-]{1,64}$`);
export const photoUrlOf = (id) => PATH + id;
export const photoIdOf = (url) => url.slice(PATH.length);
