import { View } from 'react-native';
import { Icon, Picture, Touchable } from '../../components';
import { colors } from '../../theme';
import { styles } from './styles';

export function CornerButton({ icon, corner, ...props }) {
  return (
    <Touchable style={[styles.corner, styles[corner]]} {...props}>
      <View style={styles.badge}>
        <Icon name={icon} color={colors.ink} />
      </View>
    </Touchable>
  );
}

export function PhotoTile({ uri, label, removeLabel, onRemove, children }) {
  return (
    <View style={styles.tile}>
      <Picture uri={uri} label={label} icon="image-outline" style={styles.tile} />
      {children}
      <CornerButton icon="close" corner="topRight" label={removeLabel} onPress={onRemove} />
    </View>
  );
}
