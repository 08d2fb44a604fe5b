import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { translate } from '@/locales/translate';
import { playSelectionHaptic } from '@/services/device/haptics';
import { useMapStore } from '@/stores/map';
import { colors, radii, shadows, sizes, spacing } from '@/theme/theme';

const TABS = [
  { name: 'index', icon: 'map-outline' },
  { name: 'offers', icon: 'pricetag-outline' },
  { name: 'events', icon: 'calendar-clear-outline' },
  { name: 'friends', icon: 'paw-outline' },
  { name: 'info', icon: 'help-buoy-outline' },
] as const satisfies { name: string; icon: IconName }[];

const FADE_COLORS = [colors.surfaceTransparent, colors.surface] as const;

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const height = useTabBarInset();
  const currentName = state.routes[state.index]?.name;
  const isOverMap = useMapStore(({ mode }) => mode === 'map') && currentName === 'index';

  function selectTab(name: string): void {
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { height }]}>
      {!isOverMap && <LinearGradient colors={FADE_COLORS} locations={[0, 0.6]} style={styles.fade} />}
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const badge = route && descriptors[route.key]?.options.tabBarBadge;
          const isSelected = name === currentName;
          const color = isSelected ? colors.text : colors.textInactive;
          const label = translate(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={badge ? translate('common.tabWithBadge', { label, count: Number(badge) }) : label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(name)}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={icon} size={22} color={color} />
                {badge ? (
                  <View style={styles.badge}>
                    <AppText
                      variant="label"
                      color={colors.textInverse}
                      allowFontScaling={false}
                      isCentered
                      style={styles.label}
                    >
                      {badge}
                    </AppText>
                  </View>
                ) : null}
              </View>
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.card },
  iconPill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedIconPill: { backgroundColor: colors.surfaceMuted },
  badge: {
    position: 'absolute',
    top: -2,
    right: spacing.xs,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  label: { fontSize: 11 },
});
