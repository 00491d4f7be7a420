import {
  mdiAccount,
  mdiAccountGroup,
  mdiCalendarMonth,
  mdiClipboardText,
  mdiHome,
  mdiMagnify,
  mdiMenu,
  mdiTimerOutline,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touch } from '../components/Touch';
import { colors, radius, shadows, size, space } from '../styles/theme';

const TABS = {
  HomeTab: { label: 'Home', icon: mdiHome },
  JobsTab: { label: 'Jobs', icon: mdiMagnify },
  ApplicationsTab: { label: 'Applications', icon: mdiClipboardText },
  ProfileTab: { label: 'Profile', icon: mdiAccount },
  DashboardTab: { label: 'Home', icon: mdiHome },
  PoolTab: { label: 'Pool', icon: mdiAccountGroup },
  AssessmentsTab: { label: 'Assessments', icon: mdiTimerOutline },
  CalendarTab: { label: 'Calendar', icon: mdiCalendarMonth },
  MenuTab: { label: 'Menu', icon: mdiMenu },
};

export function PillTabBar({ state, navigation, insets }) {
  function openTab(route, isOpen) {
    // The open tab's stack hears this and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isOpen) navigation.navigate(route.name);
  }
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isOpen = index === state.index;
          const tone = isOpen ? 'gold' : 'text';
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={isOpen}
              onPress={() => openTab(route, isOpen)}
              style={styles.tab}
            >
              <Icon path={TABS[route.name].icon} tone={tone} />
              <Text variant="tab" tone={tone}>
                {TABS[route.name].label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    borderRadius: 32,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 11,
    borderRadius: radius.area,
  },
});
