import { createContext, useContext, useMemo, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Sheet } from '../Sheet/Sheet';
import { styles } from './styles';

const CLOSES_AFTER = 90;
const CLOSES_AT_SPEED = 800;

const Close = createContext(null);

// A sheet is drawn in a window of its own, which needs its own gesture root.
function PullPanel({ style, children }) {
  const onClose = useContext(Close);
  const [offset] = useState(() => new Animated.Value(0));

  const pull = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, finished) => {
          if (finished && (translationY > CLOSES_AFTER || velocityY > CLOSES_AT_SPEED)) onClose();
          else
            Animated.spring(offset, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();
        })
        .withTestId('pull'),
    [offset, onClose],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
        {children}
        <GestureDetector gesture={pull}>
          <View aria-hidden collapsable={false} testID="grip" style={styles.grip}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

/** A Sheet that also closes when pulled down by its top. */
export const PullSheet = (sheet) => (
  <Close value={sheet.onClose}>
    <Sheet Panel={PullPanel} {...sheet} />
  </Close>
);
