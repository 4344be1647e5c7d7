import {
  SPOT_ATTRIBUTES,
  SPOT_DETAILS,
  SPOT_TYPE_BY_DETAIL,
  type SpotFields,
  SUN_EXPOSURES,
} from '@gingham/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPOT_FEATURE_ICONS } from '@/constants/spot-icons';

const DETAIL_ANSWERS = [null, true, false];

export function AttributesStep(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SpotFields>();
  const values = useWatch({ control, compute: (fields: SpotFields) => fields });
  const applicableDetails = SPOT_DETAILS.filter(
    (detail) => SPOT_TYPE_BY_DETAIL[detail] === values.type,
  );

  function getAnswerLabel(answer: boolean | null): string {
    if (answer === null) return t('form.notSure');
    return t(answer ? 'form.yes' : 'form.no');
  }

  return (
    <ScrollBody>
      <Section title={t('fields.sunExposure')}>
        <SegmentedControl
          label={t('fields.sunExposure')}
          options={SUN_EXPOSURES}
          value={values.sunExposure}
          getOptionLabel={(option) =>
            option === 'unknown' ? t('form.notSure') : t(`features.${option}`)
          }
          onChange={(sunExposure) => setValue('sunExposure', sunExposure)}
        />
      </Section>
      <Section title={t('fields.attributes')} footnote={t('fields.attributesHint')}>
        {SPOT_ATTRIBUTES.map((attribute) => (
          <SwitchRow
            key={attribute}
            icon={SPOT_FEATURE_ICONS[attribute]}
            label={t(`features.${attribute}`)}
            description={t(`attributeHints.${attribute}`)}
            isOn={values[attribute]}
            onChange={(isOn) => setValue(attribute, isOn)}
          />
        ))}
      </Section>
      {applicableDetails.map((detail) => (
        <Section key={detail} title={t(`detailQuestions.${detail}`)}>
          <SegmentedControl
            label={t(`detailQuestions.${detail}`)}
            options={DETAIL_ANSWERS}
            value={values[detail]}
            getOptionLabel={getAnswerLabel}
            onChange={(answer) => setValue(detail, answer)}
          />
        </Section>
      ))}
    </ScrollBody>
  );
}
