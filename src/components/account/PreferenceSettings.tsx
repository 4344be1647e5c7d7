import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { THEME_PREFERENCES, usePreferencesStore } from '@/stores/preferences.store';
import { UNIT_SYSTEMS } from '@/utils/distance';

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <>
      <Section title={t('preferences.theme')}>
        <SegmentedControl
          label={t('preferences.theme')}
          options={THEME_PREFERENCES}
          value={preferences.theme}
          getOptionLabel={(option) => t(`preferences.themes.${option}`)}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
      </Section>
      <Section title={t('preferences.units')}>
        <SegmentedControl
          label={t('preferences.units')}
          options={UNIT_SYSTEMS}
          value={preferences.unitSystem}
          getOptionLabel={(option) => t(`preferences.unitSystems.${option}`)}
          onChange={(unitSystem) => usePreferencesStore.setState({ unitSystem })}
        />
      </Section>
    </>
  );
}
