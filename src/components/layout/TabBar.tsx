import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpotFormLauncher } from '@/hooks/useSpotFormLauncher';
import { PASS_THROUGH } from '@/theme/effects';
import { mergeClasses } from '@/utils/class-names';

const TABS = [
  { name: 'Explore', icon: 'map' },
  { name: 'Favourites', icon: 'heart' },
  { name: 'MySpots', icon: 'location' },
  { name: 'Profile', icon: 'person' },
] as const;

/** The add button occupies the middle fifth of the bar, just before this tab. */
const FIRST_RIGHT_TAB_INDEX = 2;

/** iOS has no trait for a tab, and VoiceOver would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { openAddForm } = useSpotFormLauncher();

  // The bar's bounds include the raised button, so that all of the button takes touches.
  return (
    <View className="-mt-3.5 pt-3.5" style={PASS_THROUGH}>
      <View
        role="tablist"
        className="flex-row border-t border-line bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon }, index) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              containerClassName={mergeClasses(
                'w-1/5',
                index === FIRST_RIGHT_TAB_INDEX && 'ml-[20%]',
              )}
              className="h-14 items-center justify-center gap-0.5"
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={isSelected ? 'primary' : 'muted'}
              />
              {/* Like the system tab bars, the label keeps its size; a long press magnifies it. */}
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                className={mergeClasses(
                  'font-bold text-[11px] leading-[15px]',
                  isSelected ? 'text-primary' : 'text-muted',
                )}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('tabs.addSpot')}
        onPress={openAddForm}
        isFloating
        containerClassName="absolute top-0 self-center"
        className="h-14 w-14 items-center justify-center rounded-full border-primary bg-primary"
      >
        <Icon name="add" size={30} color="on-primary" />
      </Touchable>
    </View>
  );
}
