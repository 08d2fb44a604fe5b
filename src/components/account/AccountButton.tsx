import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectedDog } from '@/hooks/dogs/useSelectedDog';
import { translate } from '@/locales/translate';
import { radii, sizes } from '@/theme/theme';

export function AccountButton(): ReactNode {
  const dog = useSelectedDog();
  return (
    <Touchable
      aria-label={translate('common.account')}
      style={styles.avatar}
      onPress={() => router.navigate('/account')}
    >
      <DogAvatar dog={dog} size={sizes.touchTarget} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.round },
});
