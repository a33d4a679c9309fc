import { useTranslation } from 'react-i18next';
import { VISITED_STATES, visitFieldsOf } from '#rules/reviews.js';
import { EmptyState } from '../../../components';
import { useRead, useUser } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useRestaurant } from '../shared/requests';
import { useIsEditable, useReviewOf } from '../../shared/ReviewButton';
import { ReviewForm } from './ReviewForm';

const VISIT_PATHS = { bookingId: '/bookings', waitlistEntryId: '/waitlist-entries' };

/** Whatever would refuse the review is said before it is written. */
function VisitReview({ title, field, visit }) {
  const { t } = useTranslation();
  const { restaurantId } = useUser();
  const { gone } = useRestaurant(visit.restaurant.id);
  const written = useReviewOf(field, visit.id);

  function obstacle() {
    if (written) return t('errors.already_reviewed');
    if (visit.restaurant.id === restaurantId) return t('errors.own_restaurant');
    if (visit.state !== VISITED_STATES[field]) return t('errors.not_visited');
    return gone && t('reviews.restaurantHidden');
  }

  return (
    <ReviewForm
      title={title}
      restaurant={visit.restaurant}
      obstacle={obstacle()}
      request={(content) => ({ url: '/reviews', data: { ...content, [field]: visit.id } })}
    />
  );
}

function NewReview({ field, id }) {
  const { t } = useTranslation();
  const query = useRead(`${VISIT_PATHS[field]}/${id}`);
  const title = t('reviews.writeTitle');
  if (!query.data) return <Page title={title} query={query} />;
  return <VisitReview title={title} field={field} visit={query.data} />;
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
