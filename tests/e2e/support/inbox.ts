import { expect } from '@playwright/test';
import { z } from 'zod';

import { getServerUrl } from '../../../dev/stack-address';
import { STACK_ADDRESS } from './stack';

const emailSchema = z.object({
  subject: z.string(),
  text: z.string().default(''),
  html: z.string().default(''),
});
export type Email = z.infer<typeof emailSchema>;

/** Returns the e-mails that `address` has received, oldest first. */
export async function listEmails(address: string): Promise<Email[]> {
  const query = new URLSearchParams({ 'envelope.to.address': address });
  const response = await fetch(`${getServerUrl(STACK_ADDRESS, 'inbox')}/email?${query}`);
  return z.array(emailSchema).parse(await response.json());
}

/** Waits for an e-mail to `address` whose subject matches, and returns the newest. */
export async function waitForEmail(address: string, subject: RegExp | string = ''): Promise<Email> {
  let emails: Email[] = [];
  const isMatch = (email: Email) =>
    typeof subject === 'string' ? email.subject.includes(subject) : subject.test(email.subject);
  await expect(async () => {
    emails = await listEmails(address);
    const subjects = emails.map((email) => email.subject).join('; ');
    expect(emails.some(isMatch), `${address} has "${subject}" among [${subjects}]`).toBe(true);
  }).toPass({ intervals: [100, 250] });
  return emails.findLast(isMatch)!;
}

/** Returns the first link in the e-mail's text part that contains `urlPart`. */
export function findLink(email: Email, urlPart = ''): string {
  const link = email.text.match(/https?:\/\/\S+/g)?.find((url) => url.includes(urlPart));
  if (!link) throw new Error(`No link contains "${urlPart}" in:\n${email.text}`);
  return link;
}
