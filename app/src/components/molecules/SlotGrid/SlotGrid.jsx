import { useWindowDimensions, View } from 'react-native';
import { TABLE_TYPES } from '#rules/vocabulary.js';
import { space, useTextWidth, useWide } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { Stack } from '../../atoms/Layout/Layout';
import { Section } from '../Section/Section';
import { SlotTile } from './SlotTile';
import { styles } from './styles';

/**
 * A day's slots by table type. `describe` gives each its `look`, `caption` and `icon`. With a
 * `selectedId` (null for none) the tiles are a choice; without, each is a button.
 */
export function SlotGrid({ slots, describe, selectedId, onSelect }) {
  const format = useFormat();
  const wide = useWide();
  const tileWidth = useTextWidth(wide ? 132 : 84);
  const threeFit = 3 * tileWidth <= useWindowDimensions().width;
  const share = threeFit ? '33.33%' : '50%';
  const choosing = selectedId !== undefined;

  function tileOf(slot) {
    const tile = { time: format.time(slot.start), ...describe(slot) };
    const selected = slot.id === selectedId;
    return (
      <View key={slot.id} style={[styles.cell, { width: wide ? tileWidth : share }]}>
        <SlotTile
          {...tile}
          {...(choosing && { role: 'radio', 'aria-checked': selected, selected })}
          label={[tile.time, format.tableType(slot.tableType), tile.caption].join(', ')}
          onPress={() => onSelect(slot)}
        />
      </View>
    );
  }

  return (
    <Stack gap={space.md}>
      {Object.keys(TABLE_TYPES).map((type) => {
        const ofType = slots.filter((slot) => slot.tableType === type);
        if (ofType.length === 0) return null;
        const title = format.tableType(type);
        return (
          <Section key={type} title={title}>
            <View role={choosing ? 'radiogroup' : 'group'} aria-label={title} style={styles.grid}>
              {ofType.map(tileOf)}
            </View>
          </Section>
        );
      })}
    </Stack>
  );
}
