import { useTranslation } from 'react-i18next';
import { mayMarkNoShow, mayMarkVisited } from '#rules/bookings.js';
import { Button, StripedCard } from '../../../components';
import { useOnline, useWrite } from '../../../hooks';
import { bookingStatus } from '../../../utils/bookingStatus';
import { dotted, useFormat } from '../../../utils/format';
import { useRest } from '../desk';

function MarkButton({ url, rest, ...button }) {
  const { run, busy, disabled } = useWrite(() => ({ url }), { toast: true, onSuccess: rest.begin });
  return (
    <Button compact busy={busy} disabled={disabled || rest.active} onPress={run} {...button} />
  );
}

export function BookingCard({ booking, now, onCancel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const rest = useRest();
  const { id, state, cancelledBy } = booking;
  const party = dotted(format.people(booking.partySize), format.tableType(booking.tableType));

  // On a marked booking, a bare "No-show" would be read as its state.
  const markedAs = (mark, variant) =>
    state === 'confirmed'
      ? {
          variant,
          label: t(`plans.bookingState.${mark}`),
          'aria-label': t(`staff.bookings.mark.${mark}`),
        }
      : { variant: 'link', label: t(`staff.bookings.correct.${mark}`) };

  const buttons = [
    state === 'confirmed' && (
      <Button
        key="cancel"
        compact
        variant="link"
        label={t('common.cancel')}
        disabled={!online}
        onPress={onCancel}
      />
    ),
    state !== 'noShow' && mayMarkNoShow(booking, now) && (
      <MarkButton
        key="noShow"
        rest={rest}
        url={`/bookings/${id}/no-show`}
        {...markedAs('noShow', 'outline')}
      />
    ),
    state !== 'visited' && mayMarkVisited(booking, now) && (
      <MarkButton
        key="visited"
        rest={rest}
        url={`/bookings/${id}/visit`}
        {...markedAs('visited', 'primary')}
      />
    ),
  ].filter(Boolean);

  return (
    <StripedCard
      title={dotted(format.time(booking.start), booking.nickname ?? t('staff.bookings.unnamed'))}
      status={bookingStatus(booking, t)}
      rows={[
        { icon: 'people-outline', text: party },
        cancelledBy && { icon: 'close', text: t(`staff.bookings.cancelledBy.${cancelledBy}`) },
      ]}
    >
      {buttons.length > 0 && buttons}
    </StripedCard>
  );
}
