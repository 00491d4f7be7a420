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
import { memo } from 'react';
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

const Tab = memo(function Tab({ routeKey, routeName, isSelected, navigation }) {
  const { icon, label } = TABS[routeName];
  const tone = isSelected ? 'gold' : 'text';

  function selectTab() {
    // On this event, the selected tab's stack pops to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <Touch role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon path={icon} tone={tone} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Touch>
  );
});

export function PillTabBar({ state, navigation, insets }) {
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            routeKey={key}
            routeName={name}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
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
