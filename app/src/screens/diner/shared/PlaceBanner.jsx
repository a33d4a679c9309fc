import { useTranslation } from 'react-i18next';
import { FigureBanner } from '../../../components';
import { useWaitlistWords } from '../../../utils/waitlistWords';

export function PlaceBanner({ position, estimateMinutes }) {
  const { t } = useTranslation();
  const words = useWaitlistWords();
  return (
    <FigureBanner
      icon="people"
      label={t('waitlist.aheadOfYou')}
      figure={String(position)}
      caption={position === 0 ? t('waitlist.next') : words.estimate(estimateMinutes)}
    />
  );
}
