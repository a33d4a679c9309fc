import { useTranslation } from 'react-i18next';
import { MINUTE, toInstant } from '#rules/koreaTime.js';
import { skippableAt } from '#rules/waitlist.js';
import { Button, StripedCard } from '../../../components';
import { useWrite } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { useAnnounce } from '../desk';

function EndButton({ url, done, disabled, ...button }) {
  const announce = useAnnounce();
  const end = useWrite(() => ({ url }), { toast: true, onSuccess: () => announce(done) });
  return (
    <Button busy={end.busy} disabled={disabled || end.disabled} onPress={end.run} {...button} />
  );
}

export function PartyCard({ entry, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWaitlistWords();
  const { id, state, position, partySize, seating, joinedAt, calledAt } = entry;
  const name = entry.nickname ?? t('waitlist.console.unnamed');
  const called = state === 'called';
  const untilSkip = called ? Math.ceil((skippableAt(entry) - now) / MINUTE) : 0;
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
      {called && (
        <EndButton
          grow
          variant="outline"
          url={`/waitlist-entries/${id}/skip`}
          label={t(`waitlist.console.${untilSkip > 0 ? 'skipIn' : 'skip'}`, { minutes: untilSkip })}
          done={t('waitlist.console.skipped', { name })}
          disabled={untilSkip > 0}
        />
      )}
      <EndButton
        grow={called}
        compact={!called}
        variant={called ? 'primary' : 'outline'}
        url={`/waitlist-entries/${id}/seat`}
        label={t('waitlist.console.seat')}
        done={t('waitlist.console.seated', { name })}
      />
    </StripedCard>
  );
}
