import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { deviceStore, fakePush } from '../device/simulatedDevice';
import { Choice } from './Choice';
import { DeviceToggle } from './DeviceToggle';

const LOCATION_ANSWERS = { denied: 'Denied', whileUsing: 'In use', always: 'Always' };
const NOTIFICATION_ANSWERS = { denied: 'Denied', granted: 'Allowed' };

export function PermissionsSection(): ReactNode {
  const device = useStore(deviceStore);
  const push = useStore(fakePush.store);
  return (
    <section>
      <h2>Permissions</h2>
      <Choice
        label="Location"
        options={{ undetermined: 'Not asked', ...LOCATION_ANSWERS }}
        value={device.locationPermission}
        onChange={(locationPermission) => deviceStore.setState({ locationPermission })}
      />
      {(device.locationPermission === 'undetermined' || device.locationPermission === 'whileUsing') && (
        <Choice
          label="Answer to the location prompt"
          options={LOCATION_ANSWERS}
          value={device.locationPromptAnswer}
          onChange={(locationPromptAnswer) => deviceStore.setState({ locationPromptAnswer })}
        />
      )}
      <Choice
        label="Notifications"
        options={{ undetermined: 'Not asked', ...NOTIFICATION_ANSWERS }}
        value={push.permission}
        onChange={(permission) => fakePush.store.setState({ permission })}
      />
      {push.permission === 'undetermined' && (
        <Choice
          label="Answer to the notification prompt"
          options={NOTIFICATION_ANSWERS}
          value={push.promptAnswer}
          onChange={(promptAnswer) => fakePush.store.setState({ promptAnswer })}
        />
      )}
      <DeviceToggle label="Location services" field="areLocationServicesEnabled" />
      <DeviceToggle label="Precise location" field="isLocationPrecise" />
      {device.settingsOpeningCount > 0 && (
        <p role="status">
          The app opened the system settings ({device.settingsOpeningCount}×): change them here.
        </p>
      )}
    </section>
  );
}
