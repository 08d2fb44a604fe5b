import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { deviceStore } from '../device/simulatedDevice';

interface DeviceToggleProps {
  label: string;
  field: 'isOffline' | 'isLocationPrecise' | 'areLocationServicesEnabled';
}

export function DeviceToggle({ label, field }: DeviceToggleProps): ReactNode {
  const isChecked = useStore(deviceStore, (state) => state[field]);
  return (
    <label className="toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={() => deviceStore.setState({ [field]: !isChecked })}
      />
    </label>
  );
}
