import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useModalFocus } from '@/hooks/useModalFocus';
import type { Dialog } from '@/stores/dialog.store';

interface DialogCardProps {
  dialog: Dialog;
}

export function DialogCard({ dialog }: DialogCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, buttons, cancelLabel = t('common.cancel'), onClose } = dialog;
  const textRef = useModalFocus();

  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <AlertDialog.Root
        open
        onOpenChange={() => onClose(null)}
        className="flex-1 justify-center bg-scrim px-6 py-14"
      >
        <AlertDialog.Content
          aria-modal
          className="w-full max-w-[400px] shrink self-center rounded-xl border border-line bg-background"
        >
          <ScrollView contentContainerClassName="gap-2.5 p-5 pb-3">
            <View ref={textRef} accessible className="gap-1.5 pb-2.5 pt-1">
              <AlertDialog.Title asChild>
                <Text variant="subheading" className="text-center">
                  {title}
                </Text>
              </AlertDialog.Title>
              {message !== undefined && (
                <AlertDialog.Description asChild>
                  <Text className="text-center text-muted">{message}</Text>
                </AlertDialog.Description>
              )}
            </View>
            {buttons.map(({ label, variant, icon }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                icon={icon}
                onPress={() => onClose(index)}
              />
            ))}
            <Button variant="muted" label={cancelLabel} onPress={() => onClose(null)} />
          </ScrollView>
        </AlertDialog.Content>
      </AlertDialog.Root>
    </Animated.View>
  );
}
