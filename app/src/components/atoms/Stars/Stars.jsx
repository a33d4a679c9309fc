import { useTranslation } from 'react-i18next';
import { REVIEW_LIMITS } from '#rules/reviews.js';
import { centered, colors } from '../../../theme';
import { Field } from '../Field/Field';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';

const COUNTS = Array.from({ length: REVIEW_LIMITS.stars }, (_, index) => index + 1);

const Star = ({ lit, size }) => (
  <Icon name={lit ? 'star' : 'star-outline'} size={size} color={colors.star} />
);

export function Stars({ value }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('common.rating', { rating: value })} gap={1}>
      {COUNTS.map((count) => (
        <Star key={count} lit={count <= value} size={15} />
      ))}
    </Row>
  );
}

export function StarsField({ label, hint, error, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} gap={0}>
        {COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('reviews.stars', { count })}
            onPress={() => onChange(count)}
            style={centered}
          >
            <Star lit={count <= value} size={34} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
