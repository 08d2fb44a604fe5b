import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@domain/places/place';

import { Notice } from '@/components/ui/Notice';
import { TagList } from '@/components/ui/TagList';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { getAmenityTags } from './placeTags';

const RULES = {
  unverified: [{ name: 'unverified', icon: 'help-circle-outline', tone: 'neutral' }],
  park: [
    { name: 'leash', icon: 'dog-service', tone: 'green' },
    { name: 'lawns', icon: 'grass', tone: 'orange' },
  ],
  offleash: [{ name: 'offLeash', icon: 'paw-outline', tone: 'green' }],
  beach: [{ name: 'waterAccess', icon: 'waves', tone: 'blue' }],
} as const;

function getRules({ category, verifiedAt }: Place): (typeof RULES)[keyof typeof RULES] {
  if (verifiedAt === null) {
    return RULES.unverified;
  }
  return category === 'offleash' || category === 'beach' ? RULES[category] : RULES.park;
}

/** What a dog may do in a park, an off-leash area or at the water. */
export function AccessRules({ place }: { place: Place }): ReactNode {
  return (
    <View style={styles.rules}>
      {getRules(place).map(({ name, icon, tone }) => (
        <Notice
          key={name}
          icon={icon}
          tone={tone}
          title={translate(`places.rules.${name}.title`)}
          message={translate(`places.rules.${name}.message`)}
        />
      ))}
      <TagList tags={getAmenityTags(place)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.sm },
});
