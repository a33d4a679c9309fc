import { picture } from '../../server/test/support/photos.js';
import { button } from './fixtures.js';

export async function addPhoto(page, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  const buffer = bytes ?? (await picture().jpeg().toBuffer());
  await (await chooser).setFiles({ name: 'dish.jpg', mimeType: 'image/jpeg', buffer });
}
