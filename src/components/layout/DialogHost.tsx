import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDialogStore } from '@/stores/dialog.store';

import { DialogCard } from './DialogCard';
import { WindowOverlay } from './WindowOverlay';

interface DialogHostProps {
  children: ReactNode;
}

/** Shows the current dialog over its children, and hides them from screen readers meanwhile. */
export function DialogHost({ children }: DialogHostProps): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <>
      <View role="main" collapsable={false} aria-hidden={dialog !== null} className="flex-1">
        {children}
      </View>
      {dialog && (
        <WindowOverlay isModal>
          <DialogCard key={dialog.title} dialog={dialog} />
        </WindowOverlay>
      )}
    </>
  );
}
