import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, space } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { dealStatus } from '../../../utils/tickets';
import { Row } from '../../atoms/Layout/Layout';
import { Picture } from '../../atoms/Picture/Picture';
import { StatusPill } from '../../atoms/StatusPill/StatusPill';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from '../RestaurantCard/styles';

const prices = { flexShrink: 1, columnGap: 6 };
const struck = { textDecorationLine: 'line-through' };

export function DealPrices({ deal, variant = 'title' }) {
  const { t } = useTranslation();
  const { won } = useFormat();
  const original = won(deal.originalKrw);
  return (
    <Row wrap gap={0} style={prices}>
      <Text variant="caption" aria-label={t('tickets.was', { price: original })} style={struck}>
        {original}
      </Text>
      <Text variant={variant} color={colors.link}>
        {won(deal.priceKrw)}
      </Text>
    </Row>
  );
}

/** It has the shape of a restaurant's row, since the two are listed together. */
export function DealCard({ deal, photoUri, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={[styles.card, styles.row]}>
      <Picture uri={photoUri} style={styles.rowPicture} />
      <View style={[styles.words, styles.rowWords]}>
        <Text variant="title" numberOfLines={2}>
          {deal.restaurant.name}
        </Text>
        <Text color={colors.secondary} numberOfLines={2}>
          {deal.program.name}
        </Text>
        <Row between wrap gap={space.xs}>
          <DealPrices deal={deal} />
          <StatusPill {...dealStatus(deal, t)} />
        </Row>
      </View>
    </Touchable>
  );
}
