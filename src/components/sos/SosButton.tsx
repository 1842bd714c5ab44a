export function SosButton(_props: { size?: 'small' | 'medium' | 'large' }) {
  return null;
}
