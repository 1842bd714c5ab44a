/** The policy's own text is in domain/privacy-policy.ts, which the web page shares. */
export const PRIVACY_STRINGS = {
  title: 'Privacy',
  policy: {
    title: 'Privacy policy',
    subtitle: 'What we collect, who handles it and your rights. Opens in your browser.',
  },
} as const;
