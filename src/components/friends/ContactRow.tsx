import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@domain/friends/network';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { formatDogNames } from '@/locales/formatNames';
import { sizes, spacing } from '@/theme/theme';

interface ContactRowProps extends Omit<ListRowProps, 'title'> {
  contact: Contact;
}

/** A user with their dogs. By default it opens their profile. */
export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactNode {
  return (
    <ListRow
      title={contact.displayName}
      subtitle={formatDogNames(contact.dogs)}
      leading={<DogAvatar dog={contact.dogs[0]} size={sizes.touchTarget} />}
      onPress={() => router.navigate(`/friends/${contact.userId}`)}
      {...rowProps}
    />
  );
}

/** A `ContactRow` with controls beside it, since a control must not be nested in the row. */
export function ContactActionRow({
  contact,
  children,
}: {
  contact: Contact;
  children: ReactNode;
}): ReactNode {
  return (
    <Row isWrapping gap="xs" style={styles.row}>
      <View style={styles.contact}>
        <ContactRow contact={contact} trailing={null} />
      </View>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  actions: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
  contact: { flexGrow: 1, flexBasis: '56%', marginRight: -spacing.sm },
});
