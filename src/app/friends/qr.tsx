import type { ReactNode } from 'react';

import { SignedOutScreen } from '@/components/friends/SignedOutScreen';
import { MyQrScreen } from '@/components/qr/MyQrScreen';
import { useUser } from '@/stores/session';

export default function MyQrRoute(): ReactNode {
  const user = useUser();
  return user === null ? <SignedOutScreen /> : <MyQrScreen user={user} />;
}
