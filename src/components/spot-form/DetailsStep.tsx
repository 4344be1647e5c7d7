import { LIMITS, SPOT_TYPES, type SpotFields } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Grid } from '@/components/ui/Grid';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioCard } from '@/components/ui/RadioCard';
import { Section } from '@/components/ui/Section';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';

export function DetailsStep(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SpotFields>();
  const { field: typeField, fieldState: typeState } = useController({ control, name: 'type' });

  return (
    <ScrollBody>
      <Section title={t('fields.type')}>
        <View role="radiogroup" aria-label={t('fields.type')}>
          <Grid>
            {SPOT_TYPES.map((type) => (
              <RadioCard
                key={type}
                icon={SPOT_TYPE_ICONS[type]}
                color={type}
                label={t(`spotTypes.${type}`)}
                isChecked={typeField.value === type}
                onPress={() => typeField.onChange(type)}
              />
            ))}
          </Grid>
        </View>
        {typeState.error && <FieldError message={t('fields.typeRequired')} />}
      </Section>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        lengthLimit={LIMITS.spotNameLength}
        invalidMessage={t('fields.invalidText', { limit: LIMITS.spotNameLength })}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        lengthLimit={LIMITS.spotDescriptionLength}
        invalidMessage={t('fields.invalidText', { limit: LIMITS.spotDescriptionLength })}
      />
    </ScrollBody>
  );
}
