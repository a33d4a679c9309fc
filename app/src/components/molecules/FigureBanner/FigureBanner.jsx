import { View } from 'react-native';
import { colors, gradients } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { styles } from './styles';

export function FigureBanner({ label, figure, caption, icon }) {
  return (
    <Gradient colors={gradients.primary} style={styles.banner}>
      <View accessible aria-live="polite" style={styles.words}>
        <Text color={colors.onPrimary}>{label}</Text>
        <Text variant="figure" color={colors.onPrimary} maxFontSizeMultiplier={1.2}>
          {figure}
        </Text>
        {caption ? <Text color={colors.onPrimary}>{caption}</Text> : null}
      </View>
      {icon ? (
        <View style={styles.badge}>
          <Icon name={icon} size={30} color={colors.onPrimary} />
        </View>
      ) : null}
    </Gradient>
  );
}
