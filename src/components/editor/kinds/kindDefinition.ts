import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { TagProps } from '@/components/ui/Tag';
import type { FormValues } from '@/hooks/editor/useSaveRecord';
import type { Tone } from '@/theme/theme';

/** Ages and periods are shown to the minute at best. */
export const CLOCK_INTERVAL_MS = 60_000;

interface Appearance {
  icon: IconName;
  tone: Tone;
}

/** All that the home screen, the list and the form know about one kind of content. */
export interface KindDefinition<Content> extends Appearance {
  /** The line under the kind's name on the home screen. */
  summarize(publishedRecords: readonly Content[], now: number): string;
  /** The list searches the title and the subtitle. */
  describe(record: Content): Appearance & { title: string; subtitle: string };
  getTags?(record: Content, now: number): TagProps[];
  /** The default order is alphabetical. */
  compareRecords?: (left: Content, right: Content) => number;
  /** Adds a filter to the list. */
  needsVerification?(record: Content, now: number): boolean;
  /** The form's values for a new record. Those of an existing one are its fields. */
  createValues(now: number): FormValues;
  /** Replaces the generic validation message of these fields. */
  getErrorMessages(): Record<string, string>;
  Fields: ComponentType;
}
