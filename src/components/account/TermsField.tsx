import { router } from 'expo-router';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/locales/translate';
import { sizes, spacing } from '@/theme/theme';

import { TextLink } from './TextLink';

const CHECKBOX_SIZE = 26;

export function TermsField(): ReactNode {
  const [{ value: isChecked }, { error, touched }, { setValue }] = useField<boolean>('hasAcceptedTerms');
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        style={styles.checkbox}
        onPress={() => void setValue(!isChecked)}
      >
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={CHECKBOX_SIZE} />
        <AppText style={styles.label}>{translate('signIn.terms.accept')}</AppText>
      </Touchable>
      <FieldError message={touched && error ? translate('signIn.terms.required') : undefined} />
      <Row isWrapping gap="lg" style={styles.links}>
        <TextLink
          label={translate('signIn.terms.readTerms')}
          onPress={() => router.navigate('/legal/terms')}
        />
        <TextLink
          label={translate('signIn.terms.readPrivacy')}
          onPress={() => router.navigate('/legal/privacy')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  label: { flex: 1 },
  links: { rowGap: 0, paddingLeft: CHECKBOX_SIZE + spacing.md },
});
