import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { TABLE_TYPES } from '#rules/vocabulary.js';
import { placeAt, WAITLIST } from '#rules/waitlist.js';
import { Button, Field, Notice, PillStrip, Stepper, Text } from '../../../components';
import { useHeldEntry, useJoinQueue, useQueue } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { PlaceBanner } from '../shared/PlaceBanner';
import { useRestaurant } from '../shared/requests';
import { UnavailablePage } from '../shared/UnavailablePage';

export function WaitlistJoinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const words = useWaitlistWords();
  const restaurantId = route.params.id;
  const { data: restaurant, gone } = useRestaurant(restaurantId);
  const queue = useQueue(restaurantId);
  const held = useHeldEntry(restaurantId);
  const [partySize, setPartySize] = useState(2);
  const [seating, setSeating] = useState(null);
  const showTicket = ({ id }) => navigation.replace('WaitlistTicket', { id });
  const join = useJoinQueue({ onSuccess: showTicket });
  const tableTypes = restaurant?.tableTypes.length
    ? restaurant.tableTypes
    : Object.keys(TABLE_TYPES);
  const page = { title: t('waitlist.joinTitle'), subtitle: restaurant?.name, query: queue };

  // The diner's own join may reach their plans before its answer arrives.
  if (held && !join.busy && !join.succeeded) {
    const open = <Button grow label={t('waitlist.myPlace')} onPress={() => showTicket(held)} />;
    return (
      <Page {...page} actions={open}>
        <Notice text={t('errors.already_waiting')} />
      </Page>
    );
  }

  if (gone) return <UnavailablePage title={page.title} />;
  return (
    <Page
      {...page}
      actions={
        <>
          {queue.data?.open && join.errorText && (
            <Notice tone="danger" text={join.errorText} style={{ width: '100%' }} />
          )}
          <Button
            grow
            deliberate
            icon="hourglass"
            label={t('waitlist.join')}
            busy={join.busy}
            disabled={join.disabled || !queue.data?.open}
            onPress={() => join.run({ restaurantId, partySize, seating })}
          />
        </>
      }
    >
      {({ open, waiting, avgSeatMinutes }) => (
        <>
          {open ? (
            <PlaceBanner {...placeAt(waiting.length, avgSeatMinutes)} />
          ) : (
            <Notice tone="warning" text={t('errors.waitlist_closed')}>
              <Button
                variant="outline"
                label={t('waitlist.bookInstead')}
                onPress={() => navigation.replace('Book', { id: restaurantId, partySize })}
              />
            </Notice>
          )}
          <Stepper
            label={t('waitlist.partySize')}
            value={partySize}
            max={LIMITS.partySize}
            onChange={setPartySize}
          />
          <Field label={t('waitlist.seating')}>
            <PillStrip
              wrap
              label={t('waitlist.seating')}
              options={[null, ...tableTypes].map((value) => ({
                value,
                label: words.seating(value),
              }))}
              value={seating}
              onChange={setSeating}
            />
          </Field>
          <Text variant="caption">{t('waitlist.rules', WAITLIST)}</Text>
        </>
      )}
    </Page>
  );
}
