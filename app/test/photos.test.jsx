import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { PHOTO_LIMITS } from '#rules/photos.js';
import { PhotosField, usePhotoUploads } from '../src/forms';
import { api, pressAndSettle, renderScreen } from './render';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function Form() {
  const [value, onChange] = useState([]);
  return (
    <PhotosField cover label="Photos" uploads={usePhotoUploads({ value, onChange, max: 3 })} />
  );
}

const press = async (name) => pressAndSettle(await screen.findByRole('button', { name }));

function addPhotos({ status = 'granted', sizes = [] }) {
  jest.clearAllMocks();
  const assets = sizes.map((fileSize, index) => ({ uri: `file:///${index}.jpg`, fileSize }));
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  renderScreen(<Form />);
  return press('Add photo');
}

test('the permission is explained before it is asked, and a refusal opens no picker', async () => {
  await addPhotos({ status: 'undetermined' });
  await screen.findByText('Allow access to your photos?');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  await press('Continue');
  await screen.findByText(/Photo access is off/);
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('the picker is asked for JPEG, and one photo that is too large holds up no other', async () => {
  api.onPost('/photos').reply(() => [201, { url: `/api/photos/${api.history.post.length}` }]);
  await addPhotos({ sizes: [1000, PHOTO_LIMITS.bytes + 1, 1000] });

  await screen.findByRole('button', { name: 'Make photo 2 the cover' });
  expect(screen.getByText('A photo can be at most 50 MB.')).toBeTruthy();
  await waitFor(() => expect(api.history.post).toHaveLength(2));
  const [options] = ImagePicker.launchImageLibraryAsync.mock.calls[0];
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});
