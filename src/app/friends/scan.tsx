import type { ReactNode } from 'react';

import { SignedOutScreen } from '@/components/friends/SignedOutScreen';
import { CameraPermissionGate } from '@/components/qr/CameraPermissionGate';
import { ScanScreen } from '@/components/qr/ScanScreen';
import { useUser } from '@/stores/session';

export default function ScanRoute(): ReactNode {
  const user = useUser();
  if (user === null) {
    return <SignedOutScreen />;
  }
  return (
    <CameraPermissionGate>
      <ScanScreen userId={user.id} />
    </CameraPermissionGate>
  );
}
