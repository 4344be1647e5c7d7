import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/common/BrandMark';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/ui/Section';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsItem } from '@/components/ui/SettingsItem';
import { Text } from '@/components/ui/Text';
import { APP_CONFIG } from '@/constants/app-config';
import { openExternalUrl, openLegalPage } from '@/services/links.service';

const CREDITS = [
  { id: 'osm', icon: 'map-outline', name: OSM_CREDIT, url: OSM_COPYRIGHT_URL },
  { id: 'geonames', icon: 'globe-outline', name: 'GeoNames', url: 'https://www.geonames.org' },
  {
    id: 'font',
    icon: 'text-outline',
    name: 'Nunito',
    url: 'https://github.com/googlefonts/nunito',
  },
  {
    id: 'icons',
    icon: 'shapes-outline',
    name: 'Ionicons, Material Design Icons',
    url: 'https://github.com/expo/vector-icons',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version, contactEmail } = APP_CONFIG;
  return (
    <Screen>
      <NavigationHeader title={t('about.title')} />
      <ScrollBody reachesBottomEdge>
        <View className="items-center">
          <BrandMark />
          <Text className="text-center">{t('about.tagline')}</Text>
          <Text variant="caption">{t('about.version', { version })}</Text>
        </View>
        <SettingsGroup>
          <SettingsItem
            kind="link"
            icon="mail-outline"
            label={t('about.contact')}
            description={contactEmail}
            onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
          />
          <SettingsItem
            kind="link"
            icon="document-text-outline"
            label={t('legal.terms')}
            onPress={() => openLegalPage('terms')}
          />
          <SettingsItem
            kind="link"
            icon="lock-closed-outline"
            label={t('legal.privacy')}
            onPress={() => openLegalPage('privacy')}
          />
        </SettingsGroup>
        <Section title={t('about.creditsTitle')} footnote={t('about.translations')}>
          <SettingsGroup>
            {CREDITS.map(({ id, icon, name, url }) => (
              <SettingsItem
                key={id}
                kind="link"
                icon={icon}
                label={name}
                description={t(`about.credits.${id}`)}
                onPress={() => openExternalUrl(url)}
              />
            ))}
          </SettingsGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
