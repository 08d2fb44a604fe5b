import { definePage } from './pages/definePage';
import { texts } from './pages/texts';
import { contactEmail } from './parameters';

export const accountDeletionPage = definePage(() => {
  const { actionLabel, mailSubject, ...content } = texts.accountDeletionPage;
  const url = `mailto:${contactEmail.value()}?subject=${encodeURIComponent(mailSubject)}`;
  return { ...content, action: { label: actionLabel, url }, footnote: contactEmail.value() };
});
