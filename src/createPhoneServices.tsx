import { openSettings } from 'expo-linking';

import { NativeDateTimeInput } from '@/components/forms/NativeDateTimeInput';
import { NativeMapView } from '@/components/map/NativeMapView';
import type { AppServices } from '@/services/appServices';
import type { Backend } from '@/services/backend/backend';
import { expoLocation } from '@/services/device/expoLocation';
import { createExpoPush } from '@/services/device/expoPush';
import { pickFile } from '@/services/device/pickFile';
import { deleteSharedFile, shareFile } from '@/services/device/shareFile';
import type { TileSource } from '@/services/device/tileSource';
import { watchConnectivity } from '@/services/device/watchConnectivity';

export function createPhoneServices(
  backend: Backend,
  tileSource: TileSource,
  contactEmail: string,
): AppServices {
  return {
    backend,
    contactEmail,
    MapView: (props) => <NativeMapView {...props} tileSource={tileSource} />,
    DateTimeInput: NativeDateTimeInput,
    location: expoLocation,
    push: createExpoPush(),
    watchConnectivity,
    pickFile,
    shareFile,
    deleteSharedFile,
    openSystemSettings: openSettings,
  };
}
