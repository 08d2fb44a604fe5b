import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppSection } from './AppSection';
import { Choice } from './Choice';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { PositionSection } from './PositionSection';
import { TestLoginsSection } from './TestLoginsSection';

const SCREEN_SIZES = {
  small: { width: 320, height: 568, borderRadius: 12 },
  regular: { width: 390, height: 844, borderRadius: 46 },
  large: { width: 430, height: 932, borderRadius: 52 },
};
const SCREEN_LABELS = { small: '320', regular: '390', large: '430' };
const FRAME_MARGIN = 72;

/** The app in a phone-sized frame, beside the controls of the simulated device. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<keyof typeof SCREEN_SIZES>('regular');
  const { width, height, borderRadius } = SCREEN_SIZES[sizeName];
  const scale = Math.min(1, (useWindowDimensions().height - FRAME_MARGIN) / height);

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="workbench" lang="en">
      <div className="workbench-phone" style={{ width: width * scale, height: height * scale }}>
        <iframe
          ref={frameRef}
          title="Cabot"
          src={location.href}
          allow="camera"
          style={{ width, height, borderRadius, scale }}
        />
      </div>
      <aside aria-label="Simulated device">
        <header>
          <h1>Cabot preview</h1>
          <Choice label="Screen width" options={SCREEN_LABELS} value={sizeName} onChange={setSizeName} />
        </header>
        <div className="workbench-sections">
          <PositionSection />
          <PermissionsSection />
          <AppSection
            onRestart={restartApp}
            onOpenPath={(path) => frameRef.current?.contentWindow?.location.assign(path)}
          />
          <TestLoginsSection onRestart={restartApp} />
          <NotificationsSection />
        </div>
      </aside>
    </div>
  );
}
