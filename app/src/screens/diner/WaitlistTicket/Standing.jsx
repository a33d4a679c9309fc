import { useTranslation } from 'react-i18next';
import { skippableAt, WAITLIST } from '#rules/waitlist.js';
import { FigureBanner, Notice } from '../../../components';
import { useFormat } from '../../../utils/format';
import { useWaitlistWords } from '../../../utils/waitlistWords';
import { PlaceBanner } from '../shared/PlaceBanner';

/** The top of the ticket: the diner's place, their call, or how the wait ended. */
export function Standing({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone, icon, label } = useWaitlistWords().status(entry.state);

  if (entry.state === 'waiting') return <PlaceBanner {...entry} />;
  if (entry.state === 'called') {
    return (
      <FigureBanner
        icon={icon}
        label={t('waitlist.calledAt', { time: format.time(entry.calledAt) })}
        figure={t('waitlist.yourTurn')}
        caption={t('waitlist.comeBy', { time: format.time(skippableAt(entry)) })}
      />
    );
  }
  const why = t(`waitlist.ended.${entry.cancelledBy ?? entry.state}`, WAITLIST);
  return <Notice tone={tone} icon={icon} title={label} text={why} />;
}
