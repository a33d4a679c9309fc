import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import { distanceText } from '../../../utils/distance';
import { Button } from '../../atoms/Button/Button';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { PIN, pinsOf, scaleOf, viewOf } from './plot';
import { styles } from './styles';

function Pin({ places, onPress, style }) {
  const { t } = useTranslation();
  const [{ name }] = places;
  const several = places.length > 1;
  const Frame = onPress ? Touchable : View;
  const label = several ? t('map.group', { name, count: places.length - 1 }) : name;
  return (
    <Frame aria-label={onPress && label} onPress={onPress} style={[styles.pin, style]}>
      {several ? (
        <View style={styles.count}>
          <Text bold variant="caption" color={colors.onPrimary}>
            {places.length}
          </Text>
        </View>
      ) : (
        <Icon name="location" size={28} color={colors.primary} />
      )}
      <Text
        bold
        center
        variant="caption"
        color={colors.ink}
        numberOfLines={onPress ? 1 : 3}
        style={styles.name}
      >
        {name}
      </Text>
    </Frame>
  );
}

function Grid({ size, step }) {
  const offsets = (length) => Array.from({ length: length / step }, (_, n) => (n + 0.5) * step);
  return (
    <View style={StyleSheet.absoluteFill}>
      {offsets(size.width).map((left) => (
        <View key={`x${left}`} style={[styles.meridian, { left }]} />
      ))}
      {offsets(size.height).map((top) => (
        <View key={`y${top}`} style={[styles.parallel, { top }]} />
      ))}
    </View>
  );
}

/** A map without streets: named pins, north up, to scale. A shared pin opens to its own places. */
export function PinPlot({ places, size, onSelect }) {
  const { t } = useTranslation();
  const [openedIds, setOpenedIds] = useState([]);
  const opened = places.filter(({ id }) => openedIds.includes(id));
  const shown = opened.length > 0 ? opened : places;
  const view = viewOf(shown, size);
  const pins = pinsOf(shown, view);
  const scale = scaleOf(view);
  const inOneBuilding = opened.length > 1 && pins.length === 1;
  const pressOf = (held) =>
    onSelect &&
    (() => (held.length > 1 ? setOpenedIds(held.map(({ id }) => id)) : onSelect(held[0])));

  return (
    <View style={styles.plot}>
      <Grid size={size} step={scale.width} />
      {inOneBuilding ? (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.building}>
          {opened.map((place) => (
            <Pin key={place.id} places={[place]} onPress={pressOf([place])} />
          ))}
        </ScrollView>
      ) : (
        pins.map(({ x, y, places: held }) => (
          <Pin
            key={held[0].id}
            places={held}
            onPress={pressOf(held)}
            style={[styles.plotted, { left: x - PIN.width / 2, top: y - PIN.height / 2 }]}
          />
        ))
      )}
      <View style={[styles.scale, { width: scale.width }]}>
        <Text variant="caption" numberOfLines={1} style={styles.scaleText}>
          {distanceText(scale.metres)}
        </Text>
      </View>
      <Text variant="caption" style={styles.north}>
        {t('map.north')}
      </Text>
      {opened.length > 0 && (
        <Button
          variant="link"
          compact
          icon="expand-outline"
          label={t('map.showAll')}
          style={styles.showAll}
          onPress={() => setOpenedIds([])}
        />
      )}
    </View>
  );
}
