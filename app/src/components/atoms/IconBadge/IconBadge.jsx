import { View } from 'react-native';
import { circle, tones } from '../../../theme';
import { Icon } from '../Icon/Icon';

export function IconBadge({ icon, tone = 'info', size = 72 }) {
  return (
    <View style={[circle(size), { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}
