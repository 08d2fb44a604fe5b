import type { ComponentType } from 'react';

import type { Backend } from './backend/backend';
import type { DateTimeInputProps } from './device/dateTimeInputProps';
import type { LocationGateway } from './device/locationGateway';
import type { MapViewProps } from './device/mapViewProps';
import type { PickedFile } from './device/pickFile';
import type { PushGateway } from './device/pushGateway';
import type { SharedFile } from './device/shareFile';

/** Everything that differs between the entry points. */
export interface AppServices {
  backend: Backend;
  contactEmail: string;
  MapView: ComponentType<MapViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  location: LocationGateway;
  push: PushGateway;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFile: (fileName: string) => void;
  openSystemSettings: () => Promise<void>;
}
