import { Children } from 'react';
import { View } from 'react-native';
import { space, useWide } from '../../../theme';
import { styles } from './styles';

export function Row({ gap = space.sm, wrap, between, style, ...props }) {
  const layout = [styles.row, { gap }, wrap && styles.wrap, between && styles.between];
  return <View style={[layout, style]} {...props} />;
}

export function Stack({ gap = space.md, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

/** One column on a phone; on a wide window the children fill two, left to right. */
export function Columns({ gap = space.md, children }) {
  const wide = useWide();
  return (
    <View style={[{ rowGap: gap }, wide && [styles.columns, { marginHorizontal: -gap / 2 }]]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={wide && [styles.half, { paddingHorizontal: gap / 2 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}
