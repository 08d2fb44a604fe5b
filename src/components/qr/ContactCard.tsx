import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicDog } from '@domain/dogs/dog';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { formatDogNames } from '@/locales/formatNames';
import { colors, radii, shadows, spacing } from '@/theme/theme';

interface ContactCardProps {
  displayName: string;
  dogs: readonly Pick<PublicDog, 'name' | 'breed' | 'photoUrl'>[];
  avatarSize?: number;
  children: ReactNode;
}

/** A white card under a user's avatar and names. */
export function ContactCard({ displayName, dogs, avatarSize = 96, children }: ContactCardProps): ReactNode {
  return (
    <View style={[styles.card, { marginTop: avatarSize / 2 }]}>
      <View style={[styles.avatar, { marginTop: -avatarSize / 2 }]}>
        <DogAvatar dog={dogs[0]} size={avatarSize} />
      </View>
      <View>
        <AppText variant="title" isCentered>
          {displayName}
        </AppText>
        {dogs.length > 0 && (
          <AppText color={colors.textSecondary} isCentered>
            {formatDogNames(dogs)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  avatar: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface },
});
