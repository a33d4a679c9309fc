import { View } from 'react-native';
import { CUISINES } from '#rules/vocabulary.js';
import { space, useTextWidth } from '../../../theme';
import { dotted, useFormat } from '../../../utils/format';
import { Row } from '../../atoms/Layout/Layout';
import { Picture } from '../../atoms/Picture/Picture';
import { Rating } from '../../atoms/Rating/Rating';
import { StatusPill } from '../../atoms/StatusPill/StatusPill';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

/** A list row, or with `tile` an upright card for a sideways strip. `note` may be a distance. */
export function RestaurantCard({ restaurant, photoUri, status, note, tile, onPress }) {
  const format = useFormat();
  const tileSize = { width: Math.min(useTextWidth(168), 260) };
  const { name, region, cuisine, priceBand, ratingAvg, reviewCount } = restaurant;
  return (
    <Touchable onPress={onPress} style={[styles.card, tile ? tileSize : styles.row]}>
      <Picture uri={photoUri} style={tile ? styles.tilePicture : styles.rowPicture} />
      <View style={[styles.words, !tile && styles.rowWords]}>
        <Row between>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          {status && <StatusPill {...status} />}
        </Row>
        <Text variant={tile ? 'caption' : 'body'} numberOfLines={2}>
          {dotted(region, format.term(CUISINES, cuisine))}
        </Text>
        <Row gap={space.sm}>
          {reviewCount > 0 && <Rating value={ratingAvg} />}
          <Text variant="caption">{dotted(format.priceBand(priceBand), note)}</Text>
        </Row>
      </View>
    </Touchable>
  );
}
