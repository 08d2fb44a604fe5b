import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@domain/friends/network';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { PendingReportNotice } from '@/components/reports/PendingReportNotice';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { goBack } from '@/hooks/app/goBack';
import { useRemoveFriend } from '@/hooks/friends/friendMutations';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

import { BlockUserSheet } from './BlockUserSheet';
import { ContactDogCard } from './ContactDogCard';
import { FriendRequestButton } from './FriendRequestButton';
import { FriendTag } from './FriendTag';

/** The profile of a friend, or of the other user of a pending request. */
export function ContactProfile({ contact, isFriend }: { contact: Contact; isFriend: boolean }): ReactNode {
  const { userId, displayName: name, dogs } = contact;
  const [openSheet, setOpenSheet] = useState<'remove' | 'block' | 'report' | null>(null);
  const remove = useRemoveFriend(userId, name, goBack);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      footer={
        isFriend && (
          <Button
            label={translate('walks.proposeWalk')}
            icon="footsteps-outline"
            onPress={() => router.navigate({ pathname: '/walks/new', params: { friendId: userId } })}
          />
        )
      }
    >
      <View style={styles.heading}>
        <DogAvatar dog={dogs[0]} size={112} />
        <AppText role="heading" variant="title" isCentered>
          {name}
        </AppText>
        <View>{isFriend ? <FriendTag /> : <FriendRequestButton ownerId={userId} ownerName={name} />}</View>
      </View>
      {dogs.length === 0 ? (
        <AppText color={colors.textSecondary} isCentered>
          {translate('friends.profile.noDogs')}
        </AppText>
      ) : (
        <SectionTitle title={translate('friends.profile.dogs', { count: dogs.length })} />
      )}
      {dogs.map((dog) => (
        <ContactDogCard key={dog.id} dog={dog} />
      ))}
      <ListGroup>
        {isFriend && (
          <ListRow
            icon="person-remove-outline"
            title={translate('friends.remove.action')}
            onPress={() => setOpenSheet('remove')}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={translate('friends.profile.report')}
          onPress={() => setOpenSheet('report')}
        />
        <ListRow
          icon="ban-outline"
          title={translate('friends.block.action')}
          isDestructive
          onPress={() => setOpenSheet('block')}
        />
      </ListGroup>
      <PendingReportNotice subjectId={userId} />
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={translate('friends.remove.title', { name })}
          message={translate('friends.remove.message')}
          confirmLabel={translate('friends.remove.confirm')}
          isLoading={remove.isPending}
          onConfirm={remove.run}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'block' && (
        <BlockUserSheet userId={userId} name={name} onClose={closeSheet} onBlocked={goBack} />
      )}
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'user', id: userId, name }} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
});
