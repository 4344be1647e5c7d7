import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Whether VoiceOver ignores the rest of the app. */
  isModal: boolean;
  children: ReactNode;
}

/** On iOS a view at the root lies behind native modals unless it is lifted into the window. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
