import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicDog } from '@domain/dogs/dog';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { formatDogNames } from '@/locales/formatNames';
import { colors, radii, shadows, spacing } from '@/theme/theme';

interface ContactCardProps {
  displayName: string;
  dogs: readonly Pick<PublicDog, 'name' | 'breed' | 'photoUrl'>[];
  avatarSize: number;
  children: ReactNode;
}

/** A white card under a user's avatar and names. */
export function ContactCard({ displayName, dogs, avatarSize, children }: ContactCardProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.card, isShortScreen && styles.shortCard, { marginTop: avatarSize / 2 }]}>
      <View style={[styles.avatar, { marginTop: -avatarSize / 2 }]}>
        <DogAvatar dog={dogs[0]} size={avatarSize} />
      </View>
      <View>
        <AppText variant={isShortScreen ? 'heading' : 'title'} isCentered>
          {displayName}
        </AppText>
        {dogs.length > 0 && (
          <AppText color={colors.textSecondary} isCentered numberOfLines={2}>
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
  shortCard: { gap: spacing.xs, paddingBottom: spacing.md },
  avatar: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface },
});
