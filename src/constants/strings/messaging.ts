export const MESSAGING_STRINGS = {
  describeCallFailure: (phone: string) => `This device can’t make calls. The number is ${phone}.`,
  textFailure: 'This device can’t send texts.',
  textEveryone: 'Text everyone',
  appendLiveLink: (text: string, url: string) => `${text}\nFollow me live: ${url}`,
};
