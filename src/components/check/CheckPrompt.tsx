export function CheckPrompt() {
  return null;
}
