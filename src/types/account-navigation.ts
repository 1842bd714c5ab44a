export type AccountScreenParams = {
  Welcome: undefined;
  Help: undefined;
  CreateAccount: undefined;
  CompleteSignUp: undefined;
  SignIn: undefined;
  SignInAgain: undefined;
  ResetPassword: { email: string };
  LocationDisclosure: { name: 'location' | 'backgroundLocation' };
  Readiness: undefined;
  Profile: undefined;
  EmergencyProfile: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Crash: undefined;
};
