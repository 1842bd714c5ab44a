export { formatDistance } from '@domain/format-distance';
