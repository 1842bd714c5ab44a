export type SosScreenParams = {
  Sos: undefined;
  Pin: undefined;
  PracticeSos: undefined;
  VoiceSettings: undefined;
};
