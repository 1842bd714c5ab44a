import { phoneSchema } from '../schemas/fields';
import { importMessages } from './import-messages';
import { ImportError } from './import-table';

export interface ParsedPhone {
  phone: string;
  /** What follows the number, such as an extension or a second number, as a sentence. */
  remark: string | null;
}

const MAX_PHONE_TEXT_LENGTH = 100;
const LABEL_PATTERN = /^(tel(ephone)?|phone)[.:]* ?/i;
const REMAINDER_START_PATTERN = /\(?[a-z#]|[/,;]/i;

/** Separates the number to dial from what follows it, as in "0117 496 0000 ext. 12". */
export function parsePhone(text: string): ParsedPhone {
  const unlabelled = text.replace(LABEL_PATTERN, '');
  const remainderIndex = unlabelled.search(REMAINDER_START_PATTERN);
  const number = remainderIndex < 0 ? unlabelled : unlabelled.slice(0, remainderIndex);
  const phone = phoneSchema.safeParse(number).data;
  if (!phone || text.length > MAX_PHONE_TEXT_LENGTH) {
    throw new ImportError(importMessages.describeUnreadablePhone(text));
  }
  return {
    phone,
    remark: remainderIndex < 0 ? null : importMessages.describePhoneRemark(unlabelled),
  };
}
