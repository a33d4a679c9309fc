import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { visitFieldsOf } from '#rules/reviews.js';
import { Button } from '../../components';
import { useNow, usePlans } from '../../hooks';

export const useIsEditable = (review) => useNow() < Date.parse(review?.editableUntil);

/** The review of a recent visit, if it has one. `field` says which kind of visit `id` names. */
export function useReviewOf(field, id) {
  // The list around a card has just fetched the plans.
  const plans = usePlans({ refetchOnMount: false });
  const visits = field === 'bookingId' ? plans.data?.bookings : plans.data?.waitlistEntries;
  return visits?.find((visit) => visit.id === id)?.review;
}

export function EditReviewButton({ review, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsEditable(review)) return null;
  return (
    <Button
      variant="outline"
      label={t('reviews.editTitle')}
      onPress={() => navigation.navigate('WriteReview', { id: review.id })}
      {...button}
    />
  );
}

/** For a visited booking or a seated entry: writes its review, or edits the one that it has. */
export function ReviewButton({ bookingId, waitlistEntryId, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = { bookingId, waitlistEntryId };
  const [field] = visitFieldsOf(visit);
  const review = useReviewOf(field, visit[field]);

  if (review) return <EditReviewButton review={review} {...button} />;
  return (
    <Button
      icon="star"
      label={t('reviews.writeTitle')}
      onPress={() => navigation.navigate('WriteReview', { [field]: visit[field] })}
      {...button}
    />
  );
}
