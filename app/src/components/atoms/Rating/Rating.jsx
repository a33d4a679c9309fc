import { useTranslation } from 'react-i18next';
import { colors, space } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function Rating({ value, variant = 'caption' }) {
  const { t } = useTranslation();
  const rating = value.toFixed(1);
  return (
    <Row accessible role="img" aria-label={t('common.rating', { rating })} gap={space.xs}>
      <Icon name="star" size={variant === 'caption' ? 12 : 16} color={colors.star} />
      <Text variant={variant}>{rating}</Text>
    </Row>
  );
}
