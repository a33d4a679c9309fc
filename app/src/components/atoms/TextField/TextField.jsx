import { TextInput, View } from 'react-native';
import { colors, LARGEST_TEXT } from '../../../theme';
import { Field } from '../Field/Field';
import { Icon } from '../Icon/Icon';
import { styles } from './styles';

export function TextField({ label, hideLabel, error, hint, icon, style, ...input }) {
  return (
    <Field label={hideLabel ? undefined : label} error={error} hint={hint} style={style}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[
            styles.input,
            icon && styles.afterIcon,
            input.multiline && styles.multiline,
            error && styles.invalid,
          ]}
          {...input}
        />
        {icon && <Icon name={icon} style={styles.icon} />}
      </View>
    </Field>
  );
}
