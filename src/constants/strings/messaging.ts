export const MESSAGING_STRINGS = {
  describeCallFailure: (phone: string) => `This device can’t make calls. The number is ${phone}.`,
  textFailure: 'This device can’t send texts.',
};
