import { http } from './http';

// A browser saves a download without asking.
const granted = async () => 'granted';

export const photoSavePermission = { status: granted, request: granted };

/** The file is fetched first, since a link to another origin would open and not download. */
export async function savePhoto(url) {
  const { data } = await http.get(new URL(url, window.location.href).href, {
    responseType: 'blob',
  });
  const href = URL.createObjectURL(data);
  const download = `binjari-${url.split('/').at(-1)}.jpg`;
  Object.assign(document.createElement('a'), { href, download }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
