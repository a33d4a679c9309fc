import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE, toInstant } from '#rules/koreaTime.js';
import { skippableAt } from '#rules/waitlist.js';
import { Button, StripedCard } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { useAnnounce } from '../desk';

const ICONS = { seat: 'restaurant-outline', skip: 'play-skip-forward-outline' };

/** Neither action can be undone, so all but the usual one, seating a called party, ask first. */
function EndButton({ action, party: { id, name, called, rest }, disabled, ...button }) {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const [asking, setAsking] = useState(false);
  const words = (part) => t(`waitlist.console.${action}.${part}`, { name });
  const asks = action === 'skip' || !called;
  const end = useWrite(() => ({ url: `/waitlist-entries/${id}/${action}` }), {
    toast: !asking,
    onSuccess() {
      setAsking(false);
      rest.begin();
      announce(words('done'));
    },
  });

  return (
    <>
      <Button
        label={words('label')}
        busy={end.busy}
        disabled={disabled || end.disabled || (!asks && rest.active)}
        onPress={asks ? () => setAsking(true) : end.run}
        {...button}
      />
      <WriteDialog
        write={end}
        visible={asking}
        icon={ICONS[action]}
        title={words('title')}
        text={words('text')}
        confirmLabel={words('label')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function PartyCard({ entry, now, rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWaitlistWords();
  const { id, state, position, partySize, seating, joinedAt, calledAt } = entry;
  const name = entry.nickname ?? t('waitlist.console.unnamed');
  const called = state === 'called';
  const party = { id, name, called, rest };
  const untilSkip = called ? Math.ceil((skippableAt(entry) - now) / MINUTE) : 0;
  const tooEarly = untilSkip > 0 && {
    disabled: true,
    label: t('waitlist.console.skipIn', { minutes: untilSkip }),
  };
  const since = calledAt ?? joinedAt;
  const minutes = Math.max(0, Math.floor((now - toInstant(since)) / MINUTE));

  return (
    <StripedCard
      title={called ? name : `${position + 1}. ${name}`}
      status={words.status(state)}
      rows={[
        {
          icon: 'people-outline',
          text: dotted(format.people(partySize), format.tableType(seating)),
        },
        {
          icon: 'time-outline',
          text: t(`waitlist.console.since.${state}`, { time: format.time(since), minutes }),
        },
      ]}
    >
      {called && <EndButton grow action="skip" party={party} variant="outline" {...tooEarly} />}
      <EndButton
        action="seat"
        party={party}
        grow={called}
        compact={!called}
        variant={called ? 'primary' : 'outline'}
      />
    </StripedCard>
  );
}
