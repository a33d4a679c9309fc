import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { Button, EmptyState, PillStrip } from '../../../components';
import { useWrite } from '../../../hooks';
import { ReviewCard } from '../../shared/ReviewCard';
import { ReviewsPage } from '../../shared/ReviewsPage';
import { useWorkQueue } from '../shared/requests';

const FILTERS = { all: {}, hidden: { hidden: true } };

/** It asks nothing first, since the same button takes either action back. */
function VisibilityButton({ review }) {
  const { t } = useTranslation();
  const action = review.hidden ? 'restore' : 'hide';
  const write = useWrite((step) => ({ url: `/reviews/${review.id}/${step}` }), {
    toast: true,
    onSuccess: (_, step) =>
      Toast.show({ type: 'success', text1: t(`reviews.moderation.done.${step}`) }),
  });
  return (
    <Button
      compact
      variant={review.hidden ? 'outline' : 'danger'}
      icon={review.hidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(`reviews.moderation.${action}`)}
      busy={write.busy}
      disabled={write.disabled}
      onPress={() => write.run(action)}
    />
  );
}

export function ModerationScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const query = useWorkQueue('/reviews', FILTERS[filter]);
  const options = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`reviews.moderation.filters.${value}`),
  }));

  return (
    <ReviewsPage
      title={t('reviews.moderation.title')}
      query={query}
      toolbar={
        <PillStrip
          label={t('reviews.moderation.show')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
      card={(review) => (
        <ReviewCard review={review} showAuthor showRestaurant>
          <VisibilityButton review={review} />
        </ReviewCard>
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(`reviews.moderation.empty.${filter}`)}
          text={t('reviews.moderation.explanation')}
        />
      }
    />
  );
}
