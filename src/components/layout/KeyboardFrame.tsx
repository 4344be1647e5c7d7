import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

interface KeyboardFrameProps {
  children: ReactNode;
}

/** Pads on Android too: an edge-to-edge window no longer shrinks for the keyboard. */
export function KeyboardFrame({ children }: KeyboardFrameProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
