import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import guestAvatar from '@assets/illustrations/avatar-guest.webp';

import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/locales/translate';
import { radii, sizes } from '@/theme/theme';

export function AccountButton(): ReactNode {
  return (
    <Touchable
      aria-label={translate('common.account')}
      style={styles.avatar}
      onPress={() => router.navigate('/account')}
    >
      <Image source={guestAvatar} accessibilityLabel="" style={styles.avatar} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.round },
});
