import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { covers } from '#rules/alerts.js';
import { addDays } from '#rules/koreaTime.js';
import { hasStarted } from '#rules/slots.js';
import { TABLE_TYPES } from '#rules/vocabulary.js';
import { Button, Field, Notice, PillStrip, Row, Sheet, TimeField } from '../../../components';
import { useSetAlert, useSlots } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { OpenSlots } from '../shared/OpenSlots';
import { useAnnounceAlert, useStanding } from '../shared/requests';

function useWindowSlots({ restaurantId, date }, overnight) {
  const first = useSlots(restaurantId, date).data ?? [];
  const last = useSlots(restaurantId, overnight ? addDays(date, 1) : date).data ?? [];
  return overnight ? [...first, ...last] : first;
}

/** `suggestion` is the date, party and window that the sheet opens with. */
export function AlertSheet({ restaurant, suggestion, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, isOpenTo } = useStanding();
  const announce = useAnnounceAlert();
  const [alert, setAlert] = useState({
    restaurantId: restaurant.id,
    tableType: null,
    ...suggestion,
  });
  const overnight = alert.timeTo < alert.timeFrom;
  const slots = useWindowSlots(alert, overnight);
  const save = useSetAlert({
    onSuccess({ openSlots }) {
      // An alert fires on a release only, so a seat that is free already must be offered here.
      if (openSlots.length > 0) return;
      announce();
      onClose();
    },
  });

  const covered = slots.filter((slot) => covers(alert, slot) && !hasStarted(slot, now));
  const times = [...new Set(covered.map(({ start }) => format.time(start)))].join(', ');
  const known = [...restaurant.tableTypes, ...slots.map(({ tableType }) => tableType)];
  const tableTypes = Object.keys(TABLE_TYPES).filter(
    (type) => !known.length || known.includes(type),
  );
  const windowError = save.error?.code === 'window_ended';
  const field = (name) => ({
    value: alert[name],
    onChange(value) {
      save.reset();
      setAlert({ ...alert, [name]: value });
    },
  });

  return (
    <Sheet
      title={t('alerts.notifyMe')}
      subtitle={dotted(restaurant.name, format.day(alert.date), format.people(alert.partySize))}
      onClose={onClose}
      actions={
        save.succeeded ? (
          <Button grow variant="outline" label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            grow
            icon="notifications"
            label={t('alerts.set')}
            busy={save.busy}
            disabled={save.disabled}
            onPress={() => save.run(alert)}
          />
        )
      }
    >
      {save.succeeded && <Notice tone="success" text={t('alerts.savedAndOpen')} />}
      {save.error && !windowError && <Notice tone="danger" text={save.errorText} />}
      <Field error={windowError && save.errorText} hint={overnight && t('alerts.overnight')}>
        <Row>
          <TimeField grow label={t('alerts.from')} {...field('timeFrom')} />
          <TimeField grow label={t('alerts.to')} {...field('timeTo')} />
        </Row>
      </Field>
      <Field label={t('alerts.tableType')}>
        <PillStrip
          label={t('alerts.tableType')}
          options={[
            { value: null, label: t('alerts.anyTable') },
            ...tableTypes.map((value) => ({ value, label: format.tableType(value) })),
          ]}
          {...field('tableType')}
        />
      </Field>
      <Notice
        text={`${times ? t('alerts.covers', { times }) : t('alerts.coversNone')} ${t('alerts.firstComes')}`}
      />
      <OpenSlots
        title={t('alerts.openNow')}
        slots={covered.filter(isOpenTo(alert.partySize))}
        date={alert.date}
        partySize={alert.partySize}
        onBooked={onClose}
      />
    </Sheet>
  );
}
