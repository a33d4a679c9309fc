import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { space } from '../../../theme';
import { Notice } from '../../atoms/Notice/Notice';
import { styles } from './styles';

const toastIn = (tone) =>
  function TonedToast({ text1, text2, isVisible }) {
    // A toast that has gone only slides out of sight, where screen readers would still find it.
    if (!isVisible) return null;
    return (
      <View style={styles.toast}>
        <Notice tone={tone} title={text2 && text1} text={text2 ?? text1} />
      </View>
    );
  };

const config = { success: toastIn('success'), error: toastIn('danger'), info: toastIn('info') };

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}
