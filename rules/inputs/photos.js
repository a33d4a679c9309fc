import { z } from 'zod';
import { PHOTO_URL } from '../photos.js';
import { list } from './fields.js';

export const photoUrl = z.string().regex(PHOTO_URL, 'Use the url that POST /photos gave');

export const photoUrls = (max) => list(photoUrl, max).overwrite((urls) => [...new Set(urls)]);
