export type SosScreenParams = {
  Sos: undefined;
  PracticeSos: undefined;
  VoiceSettings: undefined;
};
