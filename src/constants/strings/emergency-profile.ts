export const EMERGENCY_PROFILE_STRINGS = {
  title: 'Emergency profile',
  rowSubtitle: 'What your contacts tell the police',
  introduction: 'Only contacts who have accepted see this, and only during a real SOS.',
  fullName: { label: 'Full name' },
  birthYear: { label: 'Year of birth' },
  description: { label: 'What you look like', hint: 'For example: short dark hair, green coat.' },
  medicalNote: { label: 'Medical note', hint: 'For example: has asthma.' },
  offline: 'You can see and change your emergency profile when you reconnect.',
  save: 'Save',
  saved: 'Emergency profile saved',
} as const;
