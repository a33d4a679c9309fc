import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { reviewContent } from '#rules/inputs/review.js';
import { REVIEW_LIMITS } from '#rules/reviews.js';
import { Button, Card, Notice, StarsField, Text, TextField } from '../../../components';
import { LeaveGuard, PhotosField, usePhotoUploads } from '../../../forms';
import { useForm } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { haptics } from '../../../services/haptics';
import { space } from '../../../theme';
import { useFormat } from '../../../utils/format';

const BLANK = { stars: null, text: '', photos: [] };

function submitKey(mode, uploads) {
  if (uploads.busy) return 'reviews.uploading';
  if (!uploads.failed) return `reviews.${mode}.submit`;
  return `reviews.${mode}.${uploads.value.length > 0 ? 'withoutFailed' : 'withoutPhotos'}`;
}

/** `obstacle` says why it cannot be sent. The draft stays on screen all the same. */
export function ReviewForm({ title, restaurant, review, obstacle, request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [sent, setSent] = useState(false);
  const mode = review ? 'edit' : 'post';
  const { stars, text, photos } = review ?? BLANK;

  const form = useForm(reviewContent, {
    defaultValues: { stars, text, photos },
    request,
    blame: { unknown_photo: 'photos' },
    onSuccess() {
      haptics.success();
      Toast.show({ type: 'success', text1: t(`reviews.${mode}.done`) });
      setSent(true);
    },
  });
  const uploads = usePhotoUploads({ ...form.field('photos'), max: REVIEW_LIMITS.photos });
  const rating = form.field('stars');

  // The review being sent may reach the diner's plans first, and must not stand in its own way.
  const blocked = Boolean(obstacle) && !form.busy && !sent;

  // The guard has to stand down before the screen can leave.
  useEffect(() => {
    if (sent) navigation.goBack();
  }, [sent, navigation]);

  return (
    <Page
      title={title}
      subtitle={restaurant.name}
      actions={
        <>
          {form.errorText && (
            <Notice tone="danger" text={form.errorText} style={{ width: '100%' }} />
          )}
          <Button
            grow
            label={t(submitKey(mode, uploads))}
            busy={form.busy || uploads.busy || sent}
            disabled={form.disabled || blocked}
            onPress={form.submit}
          />
        </>
      }
    >
      {blocked && <Notice tone="warning" text={obstacle} />}
      {review?.hidden && <Notice icon="eye-off" text={t('reviews.hiddenNote')} />}
      <Card style={{ gap: space.lg }}>
        <StarsField
          {...rating}
          label={t('reviews.rating')}
          hint={rating.value && t(`reviews.verdicts.${rating.value}`)}
          error={rating.error && t('reviews.chooseStars')}
        />
        <TextField
          {...form.text('text')}
          multiline
          label={t('reviews.text')}
          placeholder={t('reviews.textPlaceholder')}
          hint={t('reviews.textHint', {
            length: format.number([...form.values.text.trim().normalize()].length),
            min: REVIEW_LIMITS.textMin,
            max: format.number(REVIEW_LIMITS.textMax),
          })}
        />
        <PhotosField
          label={t('reviews.photos')}
          hint={t('reviews.photosHint', { max: REVIEW_LIMITS.photos })}
          uploads={uploads}
        />
      </Card>
      <Text variant="caption">
        {review
          ? t('reviews.edit.note', { date: format.date(review.editableUntil) })
          : t('reviews.post.note', { days: REVIEW_LIMITS.editDays })}
      </Text>
      <LeaveGuard unsaved={!sent && (form.dirty || uploads.pending.length > 0)} />
    </Page>
  );
}
