import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackButton } from '@/hooks/app/useBackButton';
import { registerOpenDialog } from '@/stores/dialogs';

interface DialogProps {
  label: string | undefined;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A transparent modal layer over the whole app.
 * Its children render in a portal, so a context that they need must be provided inside the dialog.
 */
export function Dialog({ label, onClose, children }: DialogProps): ReactNode {
  useBackButton(onClose);

  // This runs before the portal mounts the children, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerOpenDialog();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </Portal>
  );
}
