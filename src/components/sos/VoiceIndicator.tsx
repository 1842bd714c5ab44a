export function VoiceIndicator() {
  return null;
}
