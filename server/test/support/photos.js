import sharp from 'sharp';

/** A plain picture, for sharp to encode as a test likes. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#d96c00' }, limitInputPixels: false });

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads a photo as `person`, and gives its address. */
export async function upload(person, bytes) {
  const form = photoForm(bytes ?? (await picture().jpeg().toBuffer()));
  return (await person.post('/photos', form)).url;
}
