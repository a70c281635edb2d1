import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Tab } from '../components/ui/Tab';
import { Text } from '../components/ui/Text';
import { sizes } from '../config/layout';
import { createStyles } from '../hooks/useTheme';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Community: 'people',
  Record: 'journal',
  Plan: 'calendar',
  Library: 'library',
  More: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route: Route<string>) {
    // The list of a tab that is already open scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        const icon = TAB_ICONS[name];
        return (
          <Tab
            key={route.key}
            index={index}
            tabCount={state.routes.length}
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text
              variant="tab"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Tab>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
