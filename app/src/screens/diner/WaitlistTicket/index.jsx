import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen, postponesLeft } from '#rules/waitlist.js';
import { Button, ListRow, Notice, SectionCard } from '../../../components';
import { useLiveEntry, useOnline, usePushPermission } from '../../../hooks';
import { OfflineBanner } from '../../../navigation/OfflineBanner';
import { Page } from '../../../navigation/Page';
import { useFormat } from '../../../utils/format';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { ReviewButton } from '../../shared/ReviewButton';
import { JoinWaitlistButton } from '../shared/JoinWaitlistButton';
import { useRestaurant } from '../shared/requests';
import { LeaveButton } from '../shared/waitlistPlan';
import { PostponeSheet } from './PostponeSheet';
import { useEntry } from './requests';
import { Standing } from './Standing';

function Details({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWaitlistWords();
  const navigation = useNavigation();
  const { id, address } = entry.restaurant;
  return (
    <SectionCard>
      <ListRow
        icon="people-outline"
        label={t('waitlist.partySize')}
        value={format.people(entry.partySize)}
      />
      <ListRow
        icon="restaurant-outline"
        label={t('waitlist.seating')}
        value={words.seating(entry.seating)}
      />
      {entry.state === 'waiting' && (
        <ListRow
          icon="swap-vertical-outline"
          label={t('waitlist.postponesLeft')}
          detail={postponesLeft(entry) === 0 && t('errors.postpone_limit')}
          value={postponesLeft(entry)}
        />
      )}
      <ListRow
        icon="location-outline"
        label={t('plans.viewRestaurant')}
        detail={address}
        onPress={() => navigation.navigate('Restaurant', { id })}
      />
    </SectionCard>
  );
}

/** What is left to do for a diner who has lost or given up their place. */
function NextSteps({ entry: { restaurantId: id, partySize } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { data: restaurant, gone } = useRestaurant(id);
  return (
    <>
      {restaurant && !gone && <JoinWaitlistButton restaurant={restaurant} />}
      <Button
        grow
        label={t('waitlist.bookInstead')}
        disabled={!online}
        onPress={() => navigation.navigate('Book', { id, partySize })}
      />
    </>
  );
}

function Ticket({ query }) {
  const { t } = useTranslation();
  const online = useOnline();
  const silenced = usePushPermission() === 'denied';
  const entry = useLiveEntry(query.data, query.askedAt);
  const [postponing, setPostponing] = useState(false);
  const waiting = entry.state === 'waiting';

  function actions() {
    if (entry.state === 'seated') return <ReviewButton grow waitlistEntryId={entry.id} />;
    if (!isOpen(entry)) return <NextSteps entry={entry} />;
    return (
      <>
        <LeaveButton grow entry={entry} />
        {waiting && (
          <Button
            grow
            label={t('waitlist.postpone')}
            disabled={!online || postponesLeft(entry) === 0}
            onPress={() => setPostponing(true)}
          />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('waitlist.ticketTitle')}
      subtitle={entry.restaurant.name}
      query={query}
      banner={<OfflineBanner asOf={entry.asOf} />}
      actions={actions()}
    >
      <Standing entry={entry} />
      {waiting && silenced && <Notice tone="warning" text={t('waitlist.silenced')} />}
      <Details entry={entry} />
      {waiting && postponing && (
        <PostponeSheet entry={entry} onClose={() => setPostponing(false)} />
      )}
    </Page>
  );
}

export function WaitlistTicketScreen({ route }) {
  const { t } = useTranslation();
  const query = useEntry(route.params.id);
  if (!query.data) return <Page title={t('waitlist.ticketTitle')} query={query} />;
  return <Ticket key={query.data.id} query={query} />;
}
