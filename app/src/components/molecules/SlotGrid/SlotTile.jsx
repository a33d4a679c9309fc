import { View } from 'react-native';
import { colors, space, tones } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';
import { Row } from '../../atoms/Layout/Layout';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

const LOOKS = {
  available: { edge: colors.violet, fill: colors.card, ink: colors.teal, note: tones.success.text },
  full: { edge: colors.muted, fill: tones.neutral.fill, ink: colors.secondary },
  watching: { edge: colors.sky, fill: colors.tint, ink: colors.teal },
  booked: { edge: tones.success.stripe[0], fill: tones.success.fill, ink: tones.success.text },
  selected: { edge: colors.link, fill: colors.tint, ink: colors.link },
};

const CHAIRS = [styles.chairTop, styles.chairRight, styles.chairBottom, styles.chairLeft];

/** A table seen from above, with a chair on each side. */
export function SlotTile({ time, caption, icon, look, selected, ...props }) {
  const { edge, fill, ink, note = ink } = LOOKS[selected ? 'selected' : look];
  return (
    <Touchable style={styles.tile} {...props}>
      {CHAIRS.map((chair, side) => (
        <View key={side} style={[chair, { backgroundColor: edge }]} />
      ))}
      <View
        style={[
          styles.table,
          selected && styles.selected,
          { borderColor: edge, backgroundColor: fill },
        ]}
      >
        <Text variant="heading" color={ink} maxFontSizeMultiplier={1.4}>
          {time}
        </Text>
        <Row gap={space.xs / 2} wrap style={styles.caption}>
          {icon && <Icon name={icon} size={12} color={note} />}
          <Text variant="caption" center bold={selected} color={note}>
            {caption}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}
