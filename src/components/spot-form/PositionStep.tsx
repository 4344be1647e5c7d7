import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { BaseMap } from '@/components/map/BaseMap';
import { LocateButton } from '@/components/map/LocateButton';
import { Button } from '@/components/ui/Button';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { TextField } from '@/components/ui/TextField';
import { usePinPlacement } from '@/hooks/usePinPlacement';
import type { SpotDraft } from '@/types/draft.types';

import { CenterPin } from './CenterPin';

interface PositionStepProps {
  draft: SpotDraft;
  onNext: () => unknown;
}

export function PositionStep({ draft, onNext }: PositionStepProps): ReactNode {
  const { t } = useTranslation();
  const { mapRef, ...pin } = usePinPlacement(draft.mode === 'create' && !draft.isModified);
  return (
    <>
      <View className="flex-1 overflow-hidden">
        <BaseMap
          ref={mapRef}
          initialCamera={pin.camera}
          onGestureStart={pin.handleGestureStart}
          onCameraIdle={pin.handleCameraIdle}
        />
        <View className="pointer-events-none absolute inset-x-4 top-3 items-center">
          <OverlayLabel
            text={t(pin.isPositionImprecise ? 'form.impreciseHint' : 'form.dragHint')}
          />
        </View>
        <CenterPin />
        <LocateButton onLocate={pin.moveToDevice} className="absolute bottom-8 right-4" />
      </View>
      <View className="px-4 py-3">
        <TextField
          label={t('fields.coordinates')}
          value={pin.coordinatesText}
          onChangeText={pin.handleTextChange}
          error={pin.hasInvalidText ? t('fields.invalidCoordinates') : undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      <Footer>
        <Button label={t('form.next')} isDisabled={!pin.isSettled} onPress={onNext} />
      </Footer>
    </>
  );
}
