// The Admin SDK would otherwise probe the cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';
