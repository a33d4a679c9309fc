import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toInstant } from '#rules/koreaTime.js';
import { entryAt, isOpen, skippableAt } from '#rules/waitlist.js';
import { StripedCard } from '../../../components';
import { useLiveEntry } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { CancelButton } from './CancelButton';
import { CURRENT, ENDED, URGENT } from './ranks';
import { ReviewButton } from '../../shared/ReviewButton';

const RANKS = { called: URGENT, waiting: CURRENT };

export function LeaveButton({ entry, ...button }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CancelButton
      kind="waitlist-entries"
      plan={entry}
      summary={format.people(entry.partySize)}
      label={t('waitlist.leave')}
      {...button}
    />
  );
}

function WaitlistCard({ plan, knownAt, brief }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWaitlistWords();
  const navigation = useNavigation();
  const entry = useLiveEntry(plan, knownAt);
  const { id, state, position, estimateMinutes, joinedAt, partySize, seating } = entry;

  function button() {
    if (state === 'seated') return <ReviewButton compact waitlistEntryId={id} />;
    return !brief && isOpen(entry) && <LeaveButton compact entry={entry} />;
  }

  return (
    <StripedCard
      title={entry.restaurant.name}
      status={words.status(state)}
      rows={[
        state === 'waiting' && {
          icon: 'people-outline',
          text: dotted(words.ahead(position), position > 0 && words.estimate(estimateMinutes)),
        },
        state === 'called' && {
          icon: 'walk-outline',
          text: t('waitlist.comeBy', { time: format.time(skippableAt(entry)) }),
        },
        !brief && {
          icon: 'calendar-outline',
          text: format.seat({ start: joinedAt, tableType: seating, partySize }),
        },
      ]}
      onPress={() => navigation.navigate('WaitlistTicket', { id })}
    >
      {button()}
    </StripedCard>
  );
}

export const waitlistPlan = {
  Card: WaitlistCard,
  at: ({ joinedAt }) => toInstant(joinedAt),
  rank: (entry, now) => RANKS[entryAt(entry, now).state] ?? ENDED,
};
