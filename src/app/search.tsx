import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_QUERY_LENGTH, type SearchResult } from '@domain/search/searchAddressContract';

import { SearchResults } from '@/components/search/SearchResults';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';
import { showAddress } from '@/stores/map';
import { spacing } from '@/theme/theme';

function openResult(result: SearchResult): void {
  Keyboard.dismiss();
  if (result.placeId === null) {
    showAddress(result);
    goBack();
  } else {
    router.navigate(`/places/${result.placeId}`);
  }
}

export default function SearchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');

  return (
    <View style={styles.fill}>
      <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="chevron-back" label={translate('common.back')} onPress={goBack} />
        <View style={styles.fill}>
          <SearchField
            autoFocus
            placeholder={translate('map.search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
      </Row>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
      >
        <SearchResults text={text} onSelect={openResult} />
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
