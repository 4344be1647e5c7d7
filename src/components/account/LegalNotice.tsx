import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openLegalPage } from '@/services/links.service';

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" className="text-center">
        {t('signIn.legal')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Button
          role="link"
          variant="text"
          size="small"
          label={t('legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <Button
          role="link"
          variant="text"
          size="small"
          label={t('legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}
