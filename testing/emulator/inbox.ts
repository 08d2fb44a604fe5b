import { PORTS } from '../../dev/config';

/** Returns the messages that the development inbox received for `email`, oldest first. */
export async function readEmails(email) {
  const messages = await (await fetch(`http://127.0.0.1:${PORTS.inbox}/api/email`)).json();
  return messages.filter(({ to }) => to.some(({ address }) => address === email));
}

/** Returns the link in the latest message to `email`. */
export async function readMagicLink(email) {
  const { text } = (await readEmails(email)).at(-1);
  return new URL(/https?:\/\/\S+/.exec(text)[0]);
}
