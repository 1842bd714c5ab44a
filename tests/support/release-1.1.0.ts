import capturedData from '../fixtures/release-1.1.0.json';

/**
 * What release 1.1.0 stored after an editor imported three lights, Alex started a check and a walk,
 * and Robin raised an SOS. It was captured from that release's app and functions, so never edit it.
 */
export const RELEASE_DATA = capturedData;

export const RELEASE_IDS = {
  checkWalker: '0cKJ0ZQl8XNNSiCY1jr3EP3UyPZ3',
  sosWalker: '0sFpb9P1Wt2Fx6zMQ5XiTqIKcYUh',
  contact: 'Mqah4s6zGd42KKFz6mBBVGUHuC8Y',
  sosContactLink: 'J3jcf4GNQhgfP7cGJJnC',
  check: '31e6bedc-8812-4f63-85b7-eb8823303258',
  sos: 'c37be61b-c5b7-49a5-8f4a-8c10108dab83',
};
