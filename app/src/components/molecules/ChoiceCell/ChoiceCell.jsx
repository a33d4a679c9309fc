import { centered, colors, radii } from '../../../theme';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';

const frame = { ...centered, borderRadius: radii.input };

/** One day of a calendar, or one hour or minute of a clock. */
export function ChoiceCell({ text, chosen, ...props }) {
  const ink = props.disabled ? colors.muted : colors.body;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[frame, chosen && { backgroundColor: colors.link }]}
      {...props}
    >
      <Text bold={chosen} color={chosen ? colors.onPrimary : ink} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </Touchable>
  );
}
