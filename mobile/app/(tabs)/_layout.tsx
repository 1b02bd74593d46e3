import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { spacing, TAB_BAR_HEIGHT } from '@/constants/layout';
import { typography } from '@/constants/typography';

const TABS = [
  { name: 'news', icon: 'newspaper' },
  { name: 'stores', icon: 'location' },
  { name: 'coupons', icon: 'ticket' },
  { name: 'stamps', icon: 'ribbon' },
  { name: 'more', icon: 'menu' },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      initialRouteName="coupons"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: {
          borderTopColor: colors.border,
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`${name}.title`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size="lg"
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
      <Tabs.Screen name="index" options={{ href: null }} />
    </Tabs>
  );
}
