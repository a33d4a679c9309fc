import { z } from 'zod';
import { PHOTO_URL } from '../photos.js';

export const photoUrl = z.string().regex(PHOTO_URL, 'Use the url that POST /photos gave');

export const photoUrls = (max) =>
  z
    .array(photoUrl)
    .max(max)
    .overwrite((urls) => [...new Set(urls)]);
