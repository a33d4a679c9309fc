import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { ReviewCard } from '../src/screens/shared/ReviewCard';
import { pressAndSettle, renderScreen } from './render';

const REVIEW = {
  id: 'review',
  author: { id: 'author', nickname: 'Minjun', avatarUrl: null },
  restaurant: { id: 'place', name: 'Sushi Haneul' },
  stars: 4,
  text: 'Lovely fish, and kind people.',
  photos: ['/api/photos/dish'],
  createdAt: '2030-01-07T03:00:00.000Z',
  editableUntil: '2030-02-06T03:00:00.000Z',
};

const press = async (name) => pressAndSettle(await screen.findByRole('button', { name }));
const show = (changes, options) =>
  renderScreen(<ReviewCard review={{ ...REVIEW, ...changes }} />, options);

async function agreeToSave() {
  await show();
  await press('Photo 1 of 1');
  await press('Save photo');
  await screen.findByText('Save to your photos?');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');
}

beforeEach(() => jest.clearAllMocks());

test('Saving a photo explains first, asks only to add photos, and leaves no file', async () => {
  const file = { uri: 'file:///cache/dish.jpg', delete: jest.fn() };
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(file);
  await agreeToSave();
  await screen.findByText('Saved to this device.');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(file.uri);
  expect(file.delete).toHaveBeenCalled();
});

test('With the permission refused, nothing is saved and the viewer says why', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await agreeToSave();
  await screen.findByText(/isn't allowed to add photos/);
  expect(Asset.create).not.toHaveBeenCalled();
});

test("A deleted account's review has no name and no link", async () => {
  await show({ author: null });
  await screen.findByText('Former member');
  expect(screen.queryByRole('link')).toBeNull();
});

test('A long review shows its opening until more is asked for', async () => {
  await show({ text: `${'Very good. '.repeat(100)}The end.` });
  expect(screen.queryByText(/The end/)).toBeNull();
  await press('Read more');
  await screen.findByText(/The end/);
});

test('Its author is no longer offered an edit once the time is up', async () => {
  await show({ editableUntil: '2020-01-01T00:00:00.000Z' }, { user: REVIEW.author });
  await screen.findByText(REVIEW.text);
  expect(screen.queryByRole('button', { name: 'Edit review' })).toBeNull();
});
