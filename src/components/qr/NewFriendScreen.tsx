import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Contact } from '@domain/friends/network';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import { colors } from '@/theme/theme';

import { ContactCard } from './ContactCard';
import { TintedScreen } from './TintedScreen';

interface NewFriendScreenProps {
  friend: Contact;
  secondaryAction: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Shown on both phones once a code has been scanned. */
export function NewFriendScreen({ friend, secondaryAction }: NewFriendScreenProps): ReactNode {
  const message = translate('friends.qr.newFriendMessage', { name: friend.displayName });

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <TintedScreen
      footer={
        <>
          <Button
            label={translate('friends.qr.openNetwork')}
            onPress={() => router.dismissTo({ pathname: '/friends', params: { section: 'network' } })}
          />
          <Button {...secondaryAction} variant="surface" />
        </>
      }
    >
      <AppText role="heading" variant="title" isCentered>
        {translate('friends.qr.newFriendTitle')}
      </AppText>
      <ContactCard displayName={friend.displayName} dogs={friend.dogs} avatarSize={128}>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </ContactCard>
    </TintedScreen>
  );
}
