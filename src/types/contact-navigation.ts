export type ContactScreenParams = {
  /** Edits the contact with `contactLinkId`, or adds one. */
  ContactForm: { contactLinkId: string } | undefined;
  WatchWalker: { contactLinkId: string };
  AlertSetup: { contactLinkId: string; walkerName: string };
  SafeSpaces: undefined;
};
