export type AccountScreenParams = {
  Welcome: undefined;
  Help: undefined;
  CreateAccount: undefined;
  CompleteSignUp: undefined;
  SignIn: undefined;
  SignInAgain: undefined;
  ResetPassword: { email: string };
  Readiness: undefined;
  Profile: undefined;
  EmergencyProfile: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Crash: undefined;
};
