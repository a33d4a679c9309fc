import { useTranslation } from 'react-i18next';
import { mayMarkNoShow, mayMarkVisited } from '#rules/bookings.js';
import { Button, StripedCard } from '../../../components';
import { useOnline, useWrite } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';

const LOOKS = {
  confirmed: { tone: 'info', icon: 'calendar' },
  visited: { tone: 'success', icon: 'checkmark-circle' },
  noShow: { tone: 'warning', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

function MarkButton({ url, ...button }) {
  const { run, busy, disabled } = useWrite(() => ({ url }), { toast: true });
  return <Button compact busy={busy} disabled={disabled} onPress={run} {...button} />;
}

export function BookingCard({ booking, now, onCancel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { id, state, cancelledBy } = booking;
  const party = dotted(format.people(booking.partySize), format.tableType(booking.tableType));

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
        variant="outline"
        url={`/bookings/${id}/no-show`}
        label={t('staff.bookings.state.noShow')}
        aria-label={t('staff.bookings.mark.noShow')}
      />
    ),
    state !== 'visited' && mayMarkVisited(booking, now) && (
      <MarkButton
        key="visited"
        variant={state === 'confirmed' ? 'primary' : 'outline'}
        url={`/bookings/${id}/visit`}
        label={t('staff.bookings.state.visited')}
        aria-label={t('staff.bookings.mark.visited')}
      />
    ),
  ].filter(Boolean);

  return (
    <StripedCard
      title={dotted(format.time(booking.start), booking.nickname ?? t('staff.bookings.unnamed'))}
      status={{ ...LOOKS[state], label: t(`staff.bookings.state.${state}`) }}
      rows={[
        { icon: 'people-outline', text: party },
        cancelledBy && { icon: 'close', text: t(`staff.bookings.cancelledBy.${cancelledBy}`) },
      ]}
    >
      {buttons.length > 0 && buttons}
    </StripedCard>
  );
}
