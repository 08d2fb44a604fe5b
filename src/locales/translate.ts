import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import type { Locale } from '@domain/accounts/userProfile';

import { fr } from './fr';

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof fr>;

/** The catalogue in `./en` is complete, and is not bundled until dates, numbers and content exist in English. */
export const SELECTABLE_LOCALES: readonly Locale[] = ['fr'];

const deviceLanguage = getLocales()[0].languageCode;

export const currentLocale: Locale = SELECTABLE_LOCALES.find((locale) => locale === deviceLanguage) ?? 'fr';

const i18n = new I18n({ fr }, { locale: currentLocale });

// French uses the singular for 0 as well as 1.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

/** A `count` parameter selects between the `one` and `other` forms of a key. */
export function translate(key: TranslationKey, parameters?: Record<string, string | number>): string {
  return i18n.t(key, parameters);
}
