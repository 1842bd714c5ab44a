/** Firestore collections. A document's `id` field is its document id and is not stored in it. */
export const COLLECTIONS = {
  users: 'users',
  emergencyProfiles: 'emergencyProfiles',
  contactLinks: 'contactLinks',
  locationAccess: 'locationAccess',
  locationPings: 'locationPings',
  liveLocations: 'liveLocations',
  routePlans: 'routePlans',
  followedWalks: 'followedWalks',
  sosEvents: 'sosEvents',
  sosTriggers: 'sosTriggers',
  alertDeliveries: 'alertDeliveries',
  securityChecks: 'securityChecks',
  safetyFeatures: 'safetyFeatures',
  featureSnapshots: 'featureSnapshots',
  featureChunks: 'featureChunks',
  featureImports: 'featureImports',
  areaBoundaries: 'areaBoundaries',
  streetClosures: 'streetClosures',
  walkerReports: 'walkerReports',
  partnership: 'partnership',
  editorChanges: 'editorChanges',
  dailyCounts: 'dailyCounts',
  linkTokens: 'linkTokens',
  outgoingMessages: 'outgoingMessages',
  emailOptOuts: 'emailOptOuts',
  rateCounters: 'rateCounters',
  userLocks: 'userLocks',
} as const;

/** The id of the only document in `areaBoundaries`. */
export const BOUNDARY_ID = 'town';
