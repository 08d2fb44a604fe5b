import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import type { InboxReport } from '@domain/editor/inboxReport';
import type { ReportSubjectType } from '@domain/reports/report';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { translate } from '@/locales/translate';
import type { Tone } from '@/theme/theme';

import { ReportedDog } from './ReportedDog';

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
  const { subjectType, subject } = report;
  const appearance = SUBJECT_APPEARANCE[subjectType];
  const typeLabel = translate(`editor.reports.subjects.${subjectType}`);
  if (subject === null) {
    return (
      <ListRow {...appearance} title={typeLabel} subtitle={translate('editor.refusals.recordMissing')} />
    );
  }

  const { name, detail, stars, ownerName, dogs } = subject;
  const href = getSubjectHref(report);
  // A dog's name stands beside its picture.
  const isDog = subjectType === 'dog';
  const subtitleParts = [
    !isDog && typeLabel,
    stars !== null && translate('ratings.stars', { count: stars }),
    ownerName !== null && translate('editor.reports.owner', { name: ownerName }),
    subjectType === 'user' && dogs.length === 0 && translate('editor.reports.noVisibleDog'),
    detail,
  ];
  return (
    <>
      <ListRow
        {...appearance}
        title={isDog ? typeLabel : name}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onPress={href === null ? undefined : () => router.navigate(href)}
      />
      {dogs.map((dog) => (
        <ReportedDog key={dog.id} dog={dog} />
      ))}
    </>
  );
}
