import { MINUTE } from '#rules/koreaTime.js';
import { PHOTO_LIMITS } from '#rules/photos.js';
import { ApiError, http } from './http';

/** Sends one picked photo, and gives its address on the server. */
export async function uploadPhoto({ part, bytes }, signal) {
  if (bytes > PHOTO_LIMITS.bytes) throw new ApiError({ code: 'photo_too_large', status: 413 });
  const form = new FormData();
  form.append('photo', part);
  const { data } = await http.post('/photos', form, {
    signal,
    // Megabytes over a mobile network need longer than other calls get.
    timeout: 2 * MINUTE,
    // Left alone, axios labels the body as URL-encoded on phones.
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return data.url;
}
