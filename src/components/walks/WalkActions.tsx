import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { openDirections } from '@/hooks/map/directions';
import type { UserWalk } from '@/hooks/walks/useWalks';
import { useCancelWalk, useRespondWalk } from '@/hooks/walks/walkMutations';
import { translate } from '@/locales/translate';

function CancelWalkButton({ walkId }: { walkId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useCancelWalk(walkId, () => setIsConfirming(false));
  return (
    <>
      <Button
        label={translate('walks.cancel.action')}
        variant="dangerTint"
        isLoading={cancel.isPending}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={translate('walks.cancel.title')}
          message={translate('walks.cancel.message')}
          confirmLabel={translate('walks.cancel.action')}
          cancelLabel={translate('walks.cancel.keep')}
          isLoading={cancel.isPending}
          onConfirm={cancel.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The footer of a walk that is not cancelled. */
export function WalkActions({ walk, isHost }: { walk: UserWalk; isHost: boolean }): ReactNode {
  const respond = useRespondWalk(walk.id);
  const hasAccepted = walk.status === 'accepted';
  return (
    <Row isWrapping>
      {isHost && <CancelWalkButton walkId={walk.id} />}
      {!isHost && walk.status !== 'declined' && (
        <Button
          label={translate(hasAccepted ? 'walks.withdraw' : 'walks.decline')}
          variant="secondary"
          isLoading={respond.pendingInput === 'declined'}
          isDisabled={respond.pendingInput === 'accepted'}
          style={styles.button}
          onPress={() => respond.run('declined')}
        />
      )}
      {hasAccepted ? (
        <Button
          label={translate('common.navigate')}
          icon="navigate-outline"
          style={styles.button}
          onPress={() => openDirections(walk.place)}
        />
      ) : (
        <Button
          label={translate('walks.accept')}
          isLoading={respond.pendingInput === 'accepted'}
          isDisabled={respond.pendingInput === 'declined'}
          style={styles.button}
          onPress={() => respond.run('accepted')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
