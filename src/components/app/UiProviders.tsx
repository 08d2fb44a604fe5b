import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { ToastHost } from '@/components/ui/ToastHost';
import { paperTheme } from '@/theme/paperTheme';

import { DialogBackground } from './DialogBackground';

export function UiProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          <DialogBackground>{children}</DialogBackground>
        </PaperProvider>
        {/* Outside Paper's portal host, so that a toast is drawn above an open sheet. */}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
