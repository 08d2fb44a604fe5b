import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { searchBreeds } from '@domain/dogs/breeds';
import { MAX_BREED_LENGTH } from '@domain/dogs/dog';
import { normalizeText } from '@domain/search/normalizeText';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { DogAvatar } from './DogAvatar';

interface BreedSheetProps {
  onSelect: (breed: string) => void;
  onClose: () => void;
}

export function BreedSheet({ onSelect, onClose }: BreedSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const customBreed = query.trim();
  const options = searchBreeds(query).map((breed) => ({ breed, title: breed }));
  if (
    customBreed !== '' &&
    !options.some(({ breed }) => normalizeText(breed) === normalizeText(customBreed))
  ) {
    options.push({ breed: customBreed, title: translate('dogs.customBreed', { breed: customBreed }) });
  }

  return (
    <Sheet title={translate('dogs.fields.breed')} onClose={onClose}>
      {/* The minimum height keeps the sheet from shrinking as the list is filtered. */}
      <View style={[styles.content, { minHeight: height }]}>
        <SearchField
          placeholder={translate('dogs.breedSearch')}
          value={query}
          maxLength={MAX_BREED_LENGTH}
          onChangeText={setQuery}
        />
        <ListGroup>
          {options.map(({ breed, title }) => (
            <ListRow
              key={title}
              title={title}
              leading={<DogAvatar dog={{ breed, photoUrl: null }} size={40} />}
              trailing={null}
              onPress={() => onSelect(breed)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
