import { Children } from 'react';
import { View } from 'react-native';
import { colors } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { Text } from '../../atoms/Text/Text';
import { styles } from './styles';

/** Rows with a line between them, under a gradient band if there is a `title`. */
export function SectionCard({ title, children }) {
  return (
    <View style={styles.card}>
      {title ? (
        <Gradient style={styles.band}>
          <Text role="heading" aria-level={2} variant="label" color={colors.ink}>
            {title}
          </Text>
        </Gradient>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}
