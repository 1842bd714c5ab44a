export type AccountScreenParams = {
  Welcome: undefined;
  Readiness: undefined;
};
