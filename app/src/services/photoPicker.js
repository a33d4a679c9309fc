import * as ImagePicker from 'expo-image-picker';

export const photoPermission = {
  status: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).status,
  request: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).status,
};

/** Up to `limit` photos as `{uri, bytes, part}`, where `part` goes into a FormData. */
export async function pickPhotos(limit) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // The server reads no HEIC. The mode makes iOS hand over a JPEG, and the quality Android.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.85,
  });
  return (assets ?? []).map(({ uri, file, fileSize, mimeType }) => ({
    uri,
    bytes: fileSize,
    part: file ?? { uri, name: 'photo', type: mimeType ?? 'image/jpeg' },
  }));
}
