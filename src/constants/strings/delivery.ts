import type { DeliveryStatus } from '@domain/sos/delivery-progress';

import { preventLineBreaks } from '@/utils/prevent-line-breaks';

/** The delivery status of an alert for each contact. */
export const DELIVERY_STRINGS = {
  statuses: {
    waiting: 'Waiting',
    sending: 'Sending',
    spaced: 'E-mail delayed',
    retrying: 'Retrying',
    failed: 'Failed, retrying',
    undelivered: 'Not delivered',
    unknown_address: 'No such address',
    stopped: 'Stopped e-mails',
    push_sent: 'Sent to app',
    email_sent: 'E-mail sent',
    seen: 'Seen',
    on_the_way: 'On the way',
    not_alerted: 'Not alerted',
    unconfirmed: 'Not confirmed',
  } satisfies Record<DeliveryStatus, string>,
  describeReminder: (duration: string) => `Not seen · ${preventLineBreaks(`again in ${duration}`)}`,
  describeSpacedEmail: (duration: string) => `E-mail ${preventLineBreaks(`in ${duration}`)}`,
  spacedTitle: 'E-mails are delayed',
  noneReachedTitle: 'No one alerted',
  spacedNotice: {
    describeTitle: (duration: string) => `Your e-mails go ${preventLineBreaks(`in ${duration}`)}`,
    message: 'You’ve sent many alerts today, so we space them out. Text or call now.',
  },
};
