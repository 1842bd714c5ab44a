export function VoiceSettingsRow() {
  return null;
}
