export const TEST_PASSWORD = 'waylight';

export const LOGINS = {
  walker: {
    displayName: 'Alex',
    email: 'alex@waylight.test',
    phone: '07700 900456',
    description: 'A walker with contacts in each status, who watches Jo',
  },
  contact: {
    displayName: 'Sam',
    email: 'sam@waylight.test',
    phone: '07700 900789',
    description: 'A contact who can watch Alex',
  },
  movingWalker: {
    displayName: 'Jo',
    email: 'jo@waylight.test',
    phone: '07700 900321',
    description: 'A walker who keeps moving by themselves',
  },
  newUser: {
    displayName: 'Robin',
    email: 'robin@waylight.test',
    phone: null,
    description: 'A new user with no contacts',
  },
  editor: {
    displayName: 'Morgan',
    email: 'morgan@waylight.test',
    phone: null,
    description: "An editor of the town's safety map",
  },
};
