import { LIMITS } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

interface SearchFieldProps {
  text: string;
  onTextChange: (text: string) => void;
  onBack: () => void;
}

export function SearchField({ text, onTextChange, onBack }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <View className="mx-4 mt-2 min-h-12 flex-row items-center rounded-full border-[1.5px] border-primary bg-card px-1">
      <IconButton variant="plain" icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={onTextChange}
        maxLength={LIMITS.placeQueryMaxLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        className="min-w-0 flex-1 py-2.5 font-normal text-[1rem] text-foreground outline-none"
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="muted"
          label={t('search.clear')}
          onPress={() => onTextChange('')}
        />
      )}
    </View>
  );
}
