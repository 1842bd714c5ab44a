import { removeLinks } from '../../../../functions/emails/remove-links';

it.each([
  ['See https://prize.example/claim now', 'See [link removed] now'],
  ['WWW.prize.example', '[link removed]'],
  ['192.0.2.1/claim', '[link removed]'],
  ['prize.example/claim', 'prize. example/claim'],
  ['prize．example', 'prize． example'],
  ['mailto:a@prize.example', 'mailto: a@prize. example'],
])('leaves no link in %s', (text, expectedText) => {
  expect(removeLinks(text)).toBe(expectedText);
});

it.each(['Takes 2.5 mg, or 1½ tablets.', 'Home by 22:30... I hope.\nGreen coat.'])(
  'keeps %j',
  (text) => {
    expect(removeLinks(text)).toBe(text);
  },
);
