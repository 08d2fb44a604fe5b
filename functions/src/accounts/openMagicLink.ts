import { magicLinkTokenSchema } from '../../../domain/accounts/magicLink';
import { definePage } from './pages/definePage';
import { texts } from './pages/texts';
import { appLinkBase } from './parameters';

/** Never reads or consumes the token, because mail scanners fetch every link. */
export const openMagicLink = definePage((request) => {
  const token = magicLinkTokenSchema.safeParse(request.query.token).data;
  if (token === undefined) {
    return { ...texts.invalidLinkPage, status: 400 };
  }
  const { actionLabel, ...content } = texts.magicLinkPage;
  return {
    ...content,
    action: { label: actionLabel, url: `${appLinkBase.value()}magic-link?token=${token}` },
  };
});
