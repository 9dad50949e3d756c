import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {Icon, type IconName} from '@/components/Icon';
import {selectUnitCount} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {shadows} from '@/theme/shadows';
import {TINT_CLASSES} from '@/theme/tones';

import {AccountStack} from './AccountStack';
import {BundlesStack} from './BundlesStack';
import {CartStack} from './CartStack';
import {InspireStack} from './InspireStack';
import {ShopStack} from './ShopStack';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabParamList>();

const styles = StyleSheet.create({
  bar: {borderTopWidth: 0, paddingTop: 3},
  badge: {end: -12, fontSize: 11, fontWeight: '700'},
});

function createTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({focused}) => (
      <AppText
        variant="badge"
        color={focused ? 'accent-text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}>
        {title}
      </AppText>
    ),
    tabBarIcon: ({focused}) => (
      <View className="h-7 w-14 items-center justify-center">
        {focused && (
          <View className={`absolute inset-0 rounded-full ${TINT_CLASSES['accent-text']}`} />
        )}
        <Icon name={focused ? selectedIcon : icon} color={focused ? 'on-accent-tint' : 'muted'} />
      </View>
    ),
  };
}

export function Tabs() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const unitCount = useAppSelector(selectUnitCount);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, shadows.upward, {height: TAB_BAR_HEIGHT + insets.bottom}],
        tabBarBadgeStyle: styles.badge,
      }}>
      <Tab.Screen
        name="ShopTab"
        component={ShopStack}
        options={createTabOptions(t('common.tabs.shop'), 'storefront-outline', 'storefront')}
      />
      <Tab.Screen
        name="BundlesTab"
        component={BundlesStack}
        options={createTabOptions(t('common.tabs.bundles'), 'sofa-outline', 'sofa')}
      />
      <Tab.Screen
        name="InspireTab"
        component={InspireStack}
        options={createTabOptions(
          t('common.tabs.inspire'),
          'image-multiple-outline',
          'image-multiple',
        )}
      />
      <Tab.Screen
        name="CartTab"
        component={CartStack}
        options={{
          ...createTabOptions(t('common.tabs.cart'), 'cart-outline', 'cart'),
          tabBarAccessibilityLabel: t('cart.tabLabel', {count: unitCount}),
          tabBarBadge: unitCount > 0 ? unitCount : undefined,
        }}
      />
      <Tab.Screen
        name="AccountTab"
        component={AccountStack}
        options={createTabOptions(t('common.tabs.account'), 'account-outline', 'account')}
      />
    </Tab.Navigator>
  );
}
