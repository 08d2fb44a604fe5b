import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDogWelcome } from '@domain/dogs/dogWelcome';
import { isVenue, type Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';
import { spacing, tones } from '@/theme/theme';

import { DogAvatar } from './DogAvatar';

/** Shows whether the venue accepts each of the user's dogs. Empty for an unknown policy or in a red zone. */
export function DogWelcomeLine({ place }: { place: Place }): ReactNode {
  const { data: dogs = [] } = useMyDogs();
  const zones = useRedZones();

  if (!isVenue(place) || zones.status !== 'ready' || zones.inForceIndex.findZonesAt(place).length > 0) {
    return null;
  }
  return dogs.map((dog) => {
    const welcome = getDogWelcome(place.policy, dog.size);
    return (
      welcome !== null && (
        <Row key={dog.id} style={styles.line}>
          <DogAvatar dog={dog} size={32} />
          <AppText
            variant="bodyStrong"
            color={tones[welcome === 'tooLarge' ? 'orange' : 'green'].strong}
            style={styles.text}
          >
            {translate(`dogs.welcome.${welcome}.${dog.sex}`, { name: dog.name })}
          </AppText>
        </Row>
      )
    );
  });
}

const styles = StyleSheet.create({
  line: { marginVertical: -spacing.xs },
  text: { flex: 1 },
});
