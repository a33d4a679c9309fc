import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { randomId } from './random';

// Adding a photo needs no sight of the others.
const WRITE_ONLY = true;

export const photoSavePermission = {
  status: async () => (await getPermissionsAsync(WRITE_ONLY, [])).status,
  request: async () => (await requestPermissionsAsync(WRITE_ONLY, [])).status,
};

/** Adds the JPEG at `url` to the device's photo library. */
export async function savePhoto(url) {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, `${randomId()}.jpg`));
  try {
    await Asset.create(file.uri);
  } finally {
    file.delete();
  }
}
