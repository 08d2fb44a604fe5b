import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';

export function MatchesPanel(): ReactNode {
  return <Skeleton cardHeight={300} count={2} />;
}
