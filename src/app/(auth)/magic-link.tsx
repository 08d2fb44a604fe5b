import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { magicLinkTokenSchema } from '@domain/accounts/magicLink';

import { InvalidMagicLink } from '@/components/account/InvalidMagicLink';
import { MagicLinkRedemption } from '@/components/account/MagicLinkRedemption';
import { Screen } from '@/components/ui/Screen';

export default function MagicLinkScreen(): ReactNode {
  const token = magicLinkTokenSchema.safeParse(useLocalSearchParams().token).data;
  return (
    <Screen>
      {token === undefined ? <InvalidMagicLink /> : <MagicLinkRedemption key={token} token={token} />}
    </Screen>
  );
}
