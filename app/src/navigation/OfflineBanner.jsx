import { useTranslation } from 'react-i18next';
import { koreaDate } from '#rules/koreaTime.js';
import { Notice } from '../components';
import { useNow, useOnline } from '../hooks';
import { useFormat } from '../utils/format';

function Banner({ asOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreaDate(useNow());
  const when = koreaDate(asOf ?? 0) === today ? format.time : format.dayTime;
  const text = asOf ? t('errors.offlineAsOf', { time: when(asOf) }) : t('errors.offline');
  return <Notice flush tone="warning" icon="cloud-offline-outline" text={text} />;
}

/** `asOf` is when the screen's data was last fresh. */
export const OfflineBanner = ({ asOf }) => (useOnline() ? null : <Banner asOf={asOf} />);
