import { Image } from 'expo-image';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { InboxReport } from '@domain/editor/inboxReport';
import type { ReportSubjectType } from '@domain/reports/report';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { getPhotoUrl } from '@/services/backend/backend';
import { radii, spacing, type Tone } from '@/theme/theme';

const SUBJECT_APPEARANCE: Record<ReportSubjectType, { icon: IconName; tone: Tone }> = {
  place: { icon: 'location-outline', tone: 'green' },
  zone: { icon: 'ban-outline', tone: 'red' },
  review: { icon: 'chatbubble-outline', tone: 'purple' },
  dog: { icon: 'paw-outline', tone: 'orange' },
  user: { icon: 'person-outline', tone: 'blue' },
};

/** A dog or a user has no screen that an editor may open, so the card shows what there is to judge. */
function getSubjectHref({ subjectType, subjectId, subject }: InboxReport): Href | null {
  if (subjectType === 'place' || subjectType === 'zone') {
    return `/editor/${subjectType === 'place' ? 'places' : 'redZones'}/${subjectId}`;
  }
  return subject?.reviewedPlaceId ? `/places/${subject.reviewedPlaceId}` : null;
}

export function ReportSubject({ report }: { report: InboxReport }): ReactNode {
  const { backend } = useServices();
  const { subjectType, subject } = report;
  const appearance = SUBJECT_APPEARANCE[subjectType];
  const typeLabel = translate(`editor.reports.subjects.${subjectType}`);
  if (subject === null) {
    return (
      <ListRow {...appearance} title={typeLabel} subtitle={translate('editor.refusals.recordMissing')} />
    );
  }

  const { name, detail, stars, photoPaths } = subject;
  const href = getSubjectHref(report);
  const starsText = stars === null ? '' : translate('ratings.stars', { count: stars });
  return (
    <>
      <ListRow
        {...appearance}
        title={name}
        subtitle={[typeLabel, starsText, detail].filter(Boolean).join(' · ')}
        onPress={href === null ? undefined : () => router.navigate(href)}
      />
      {photoPaths.map((photoPath) => (
        <Image
          key={photoPath}
          source={getPhotoUrl(backend, photoPath)}
          accessibilityLabel={name}
          style={styles.photo}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: 200,
    height: 200,
    marginBottom: spacing.lg,
    borderRadius: radii.field,
  },
});
