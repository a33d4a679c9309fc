import { useTranslation } from 'react-i18next';
import { VISITED_STATES, visitFieldsOf } from '#rules/reviews.js';
import { EmptyState } from '../../../components';
import { useRead } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useIsEditable } from '../shared/ReviewButton';
import { ReviewForm } from './ReviewForm';

const VISIT_PATHS = { bookingId: '/bookings', waitlistEntryId: '/waitlist-entries' };

function NewReview({ field, id }) {
  const { t } = useTranslation();
  const query = useRead(`${VISIT_PATHS[field]}/${id}`);
  const title = t('reviews.writeTitle');
  if (!query.data) return <Page title={title} query={query} />;

  return (
    <ReviewForm
      title={title}
      restaurant={query.data.restaurant}
      obstacle={query.data.state !== VISITED_STATES[field] && t('errors.not_visited')}
      request={(content) => ({ url: '/reviews', data: { ...content, [field]: id } })}
    />
  );
}

function ExistingReview({ id }) {
  const { t } = useTranslation();
  // The form starts from what it is first given, so that must not be an old copy.
  const query = useRead(`/reviews/${id}`, { gcTime: 0 });
  const editable = useIsEditable(query.data);
  const title = t('reviews.editTitle');
  if (!query.data) return <Page title={title} query={query} />;

  return (
    <ReviewForm
      title={title}
      review={query.data}
      restaurant={query.data.restaurant}
      obstacle={!editable && t('errors.edit_ended')}
      request={(data) => ({ method: 'patch', url: `/reviews/${id}`, data })}
    />
  );
}

/** Opened with a review's `id` to edit it, or with a `bookingId` or `waitlistEntryId`. */
export function WriteReviewScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const [field] = visitFieldsOf(params);
  if (params.id) return <ExistingReview key={params.id} id={params.id} />;
  if (field) return <NewReview key={params[field]} field={field} id={params[field]} />;
  return (
    <Page title={t('reviews.writeTitle')}>
      <EmptyState
        icon="star-outline"
        title={t('reviews.chooseVisit')}
        action={{
          label: t('plans.title'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
        }}
      />
    </Page>
  );
}
