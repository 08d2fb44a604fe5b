import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@domain/friends/network';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

interface InviteePickerProps {
  friends: readonly Contact[];
  selectedIds: readonly string[];
  error: string | undefined;
  onChange: (selectedIds: string[]) => void;
}

export function InviteePicker({ friends, selectedIds, error, onChange }: InviteePickerProps): ReactNode {
  function toggleFriend(userId: string): void {
    onChange(
      selectedIds.includes(userId) ? selectedIds.filter((id) => id !== userId) : [...selectedIds, userId],
    );
  }

  const title = translate('walks.form.invitees');
  return (
    <>
      <SectionTitle title={title} />
      <View>
        <Row isWrapping role="group" aria-label={title}>
          {friends.map(({ userId, displayName, dogs }) => (
            <Chip
              key={userId}
              label={displayName}
              maxWidth="100%"
              leading={<DogAvatar dog={dogs[0]} size={28} />}
              isSelected={selectedIds.includes(userId)}
              onPress={() => toggleFriend(userId)}
            />
          ))}
        </Row>
        <FieldError message={error} />
      </View>
    </>
  );
}
