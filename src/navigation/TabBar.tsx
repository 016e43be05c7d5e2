import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { AppText, AttentionDot, Icon, Touchable } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { colors, radii, shadows, spacing } from '../theme';
import { TABS } from './tabs';
import type { TabName } from './types';
import { useTabAttention } from './useTabAttention';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: TabName;
  isActive: boolean;
  attention: string | undefined;
}

/** Memoized, because the bar renders again at each navigation inside a tab. */
const TabButton = memo(function TabButton({
  routeKey,
  name,
  isActive,
  attention,
  navigation,
}: TabButtonProps): ReactElement {
  function selectTab(): void {
    // On the active tab, this event returns its stack to the first screen.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isActive) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={attention && `${t(`tabs.${name}`)}, ${attention}`}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon
          name={TABS[name][isActive ? 'activeIcon' : 'icon']}
          color={isActive ? colors.primary : colors.textSecondary}
        />
        {attention && <AttentionDot style={styles.dot} />}
      </View>
      <AppText
        variant="caption"
        weight={isActive ? 'semiBold' : 'medium'}
        color={isActive ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

/** It takes its own space under the screens, so it never covers the end of a list. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { toastStore } = useServices();
  const attention = useTabAttention();
  const openPlayer = useCallback(
    () => navigation.navigate('Player'),
    [navigation],
  );
  const { options } = descriptors[state.routes[state.index]?.key ?? ''] ?? {};
  // A screen hides the tabs with `tabBarStyle: { display: 'none' }`. The mini-player stays.
  if (options?.tabBarStyle) {
    return (
      <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
        <MiniPlayer onOpen={openPlayer} />
      </View>
    );
  }
  return (
    <View style={styles.dock}>
      <View
        onLayout={({ nativeEvent }) =>
          toastStore.setState({ miniPlayerHeight: nativeEvent.layout.height })
        }
      >
        <MiniPlayer onOpen={openPlayer} />
      </View>
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom, spacing.sm) },
        ]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeKey={key}
            name={name as TabName}
            isActive={state.index === index}
            attention={attention[name as TabName]}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.dock,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.lg,
    overflow: 'hidden',
  },
  dot: { position: 'absolute', top: 2, right: 11 },
  activePill: { backgroundColor: colors.primaryTintStrong },
  label: { fontSize: 11 },
});
