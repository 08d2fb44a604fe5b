import type { ReactNode } from 'react';

import { ARTICLE_SECTIONS, type InfoArticle } from '@domain/articles/infoArticle';

import { FormTextField } from '@/components/forms/FormTextField';
import { SECTION_APPEARANCE } from '@/components/info/sectionAppearance';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatInteger } from '@/locales/formatNumbers';
import { currentLocale, translate } from '@/locales/translate';

import { ArticleBodyField } from '../fields/ArticleBodyField';
import { ChoiceField } from '../fields/ChoiceField';
import { OptionalTextField, PhoneField, SourceUrlField } from '../fields/OptionalTextField';
import { VerificationField } from '../fields/VerificationField';
import type { KindDefinition } from './kindDefinition';

const DEFAULT_ORDER = 100;

function ArticleFields(): ReactNode {
  return (
    <>
      <FormTextField name="title" label={translate('editor.fields.title')} />
      <FormTextField
        name="summary"
        label={translate('editor.fields.summary')}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <ChoiceField
        name="section"
        label={translate('editor.fields.section')}
        options={ARTICLE_SECTIONS}
        getLabel={(section) => translate(`info.sections.${section}.title`)}
      />
      <ArticleBodyField />
      <SectionTitle title={translate('editor.fields.details')} />
      <OptionalTextField
        name="order"
        label={translate('editor.fields.order')}
        inputMode="numeric"
        parseText={Number}
      />
      <PhoneField />
      <SourceUrlField />
      <VerificationField />
    </>
  );
}

export const articleDefinition: KindDefinition<InfoArticle> = {
  icon: 'book-outline',
  tone: 'blue',
  summarize: ({ length }) =>
    translate('editor.home.published', { count: length, total: formatInteger(length) }),
  describe: ({ section, title, order }) => ({
    ...SECTION_APPEARANCE[section],
    title,
    subtitle: translate('editor.list.articleOrder', {
      section: translate(`info.sections.${section}.title`),
      order,
    }),
  }),
  compareRecords: (left, right) =>
    ARTICLE_SECTIONS.indexOf(left.section) - ARTICLE_SECTIONS.indexOf(right.section) ||
    left.order - right.order,
  createValues: () => ({
    section: null,
    title: '',
    summary: '',
    body: '',
    phone: null,
    order: DEFAULT_ORDER,
    locale: currentLocale,
    sourceUrl: null,
    verifiedAt: null,
  }),
  getErrorMessages: () => ({
    order: translate('editor.errors.order'),
    phone: translate('editor.errors.phone'),
  }),
  Fields: ArticleFields,
};
