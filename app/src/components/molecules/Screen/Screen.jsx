import { useContext } from 'react';
import { FlatList, KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useWide } from '../../../theme';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { OverlayHold, useSteady } from '../../atoms/Overlay/useSteady';
import { Header } from '../Header/Header';
import { ScreenBanner } from './ScreenBanner';
import { styles } from './styles';

function ListBody({ list: { renderItem, empty, footer, ...list }, children, ...scroller }) {
  // A list must remount to change its columns, so it waits for any dialog of its rows to close.
  const [wide, hold] = useSteady(useWide());
  return (
    <OverlayHold value={hold}>
      <FlatList
        key={String(wide)}
        numColumns={wide ? 2 : 1}
        columnWrapperStyle={wide ? styles.pair : undefined}
        keyExtractor={(item) => item.id}
        renderItem={(row) => <View style={wide && styles.cell}>{renderItem(row)}</View>}
        ListHeaderComponent={children ? <Stack gap={space.lg}>{children}</Stack> : null}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        {...scroller}
        {...list}
      />
    </OverlayHold>
  );
}

/**
 * The frame of every screen. Its body scrolls: `children`, followed by the rows of `list` (the
 * props of a FlatList, with `empty` and `footer`). `toolbar` and `actions` stay pinned.
 * A body with no list goes back to its top when `bodyKey` changes.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  headerAction,
  banner,
  toolbar,
  actions,
  list,
  bodyKey,
  onRefresh,
  refreshing = false,
  children,
}) {
  const sharedBanner = useContext(ScreenBanner);
  const insets = useSafeAreaInsets();
  const wide = useWide();
  // A screen with no way back is a tab, and the tab bar already clears the home bar.
  const homeBar = onBack ? insets.bottom : 0;
  const scroller = {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that has no controls of its own.
    tabIndex: 0,
    style: [styles.scroller, { marginLeft: insets.left, marginRight: insets.right }],
    refreshControl: onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />,
    contentContainerStyle: [
      styles.content,
      list && styles.rows,
      { paddingBottom: space.lg + (actions ? 0 : homeBar) },
    ],
  };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <Header title={title} subtitle={subtitle} onBack={onBack} action={headerAction} />
      {banner ?? sharedBanner}
      {toolbar && (
        <View style={styles.toolbar}>
          <View style={styles.tools}>{toolbar}</View>
        </View>
      )}
      {list ? (
        <ListBody list={list} {...scroller}>
          {children}
        </ListBody>
      ) : (
        <ScrollView key={bodyKey} {...scroller}>
          {children}
        </ScrollView>
      )}
      {actions && (
        <View style={[styles.actionBar, { paddingBottom: homeBar }]}>
          <Row wrap style={[styles.actions, wide && styles.wideActions]}>
            {actions}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
