import { useTranslation } from 'react-i18next';
import { SECOND, toInstant } from '#rules/koreaTime.js';
import { Button, EmptyState, Notice } from '../../../components';
import { useNow, usePagedRead, useQueue, useUser, useWrite } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useAnnounce, useDesk, useOwnRestaurant, useRest } from '../desk';
import { PartyCard } from './PartyCard';
import { QueueSwitch } from './QueueSwitch';

/** The server's clock decides when a party may be skipped, and a tablet's may be off. */
function useServerNow({ data, dataUpdatedAt }) {
  const now = useNow(5 * SECOND);
  return data ? toInstant(data.pages.at(-1).now) + Math.max(0, now - dataUpdatedAt) : now;
}

function CallNextButton({ entries, nobody, rest }) {
  const { t } = useTranslation();
  const { path } = useDesk();
  const announce = useAnnounce();
  const call = useWrite(() => ({ url: `${path}/waitlist/call-next` }), {
    toast: true,
    // With two hosts calling, it may not be the party that was first on this screen.
    onSuccess({ id }) {
      const name = entries.find((entry) => entry.id === id)?.nickname;
      rest.begin();
      announce(t(`waitlist.console.${name ? 'called' : 'calledNext'}`, { name }));
    },
  });
  return (
    <Button
      grow
      icon="megaphone"
      label={t('waitlist.console.callNext')}
      busy={call.busy}
      disabled={nobody || call.disabled || rest.active}
      onPress={call.run}
    />
  );
}

export function WaitlistConsoleScreen() {
  const { t } = useTranslation();
  const { path, feed } = useDesk();
  const restaurant = useOwnRestaurant().data;
  const waiting = useQueue(useUser().restaurantId).data?.waiting.length;
  const entries = usePagedRead(`${path}/waitlist/entries`, { params: { limit: 50 }, feed });
  const now = useServerNow(entries);
  const rest = useRest();

  return (
    <Page
      title={t('waitlist.console.title')}
      subtitle={restaurant?.name}
      query={entries}
      actions={<CallNextButton entries={entries.items} nobody={waiting === 0} rest={rest} />}
      list={{
        pages: entries,
        renderItem: ({ item }) => <PartyCard entry={item} now={now} rest={rest} />,
        empty: (
          <EmptyState
            icon="hourglass-outline"
            title={t('waitlist.console.empty')}
            text={t(`waitlist.console.${restaurant?.waitlistOpen ? 'open' : 'closed'}.empty`)}
          />
        ),
      }}
    >
      {restaurant && <QueueSwitch open={restaurant.waitlistOpen} waiting={waiting} />}
      {restaurant && restaurant.status !== 'live' && (
        <Notice tone="warning" text={t('waitlist.console.notLive')} />
      )}
    </Page>
  );
}
