import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWalks } from '@/hooks/walks/useWalks';
import { translate } from '@/locales/translate';

import { WalkCard } from './WalkCard';

function openWalkForm(): void {
  router.navigate('/walks/new');
}

export function UpcomingWalks({ canPropose }: { canPropose: boolean }): ReactNode {
  const { data: walks, error, refetch } = useWalks();
  const count = walks?.length ?? 0;
  if (count === 0 && !canPropose) {
    return null;
  }

  return (
    <>
      <SectionTitle
        title={translate('walks.upcoming', { count })}
        action={
          canPropose && count > 0 ? { label: translate('walks.propose'), onPress: openWalkForm } : undefined
        }
      />
      {walks === undefined && error === null && <Skeleton cardHeight={128} count={1} />}
      {walks === undefined && error !== null && (
        <Notice
          icon="alert-circle-outline"
          message={translate('walks.loadError')}
          actionLabel={translate('common.retry')}
          onPress={() => void refetch()}
        />
      )}
      {walks?.length === 0 && (
        <Notice
          icon="footsteps-outline"
          tone="green"
          title={translate('walks.proposeWalk')}
          message={translate('walks.emptyMessage')}
          onPress={openWalkForm}
        />
      )}
      {walks?.map((walk) => (
        <WalkCard key={walk.id} walk={walk} />
      ))}
    </>
  );
}
