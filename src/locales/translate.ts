import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import type { Locale } from '@domain/accounts/userProfile';

import { en } from './en';
import { fr } from './fr';

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof fr>;

/** The English catalogue is complete, but dates, numbers and content exist only in French. */
export const SELECTABLE_LOCALES: readonly Locale[] = ['fr'];

const deviceLanguage = getLocales()[0].languageCode;

export const currentLocale: Locale = SELECTABLE_LOCALES.find((locale) => locale === deviceLanguage) ?? 'fr';

const i18n = new I18n({ fr, en }, { locale: currentLocale });

// French uses the singular for 0 as well as 1.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

/** A `count` parameter selects between the `one` and `other` forms of a key. */
export function translate(key: TranslationKey, parameters?: Record<string, string | number>): string {
  return i18n.t(key, parameters);
}
