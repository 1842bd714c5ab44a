import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** No count makes 10,000 PINs costly to search, so the secure store is what protects the hash. */
const ITERATION_COUNT = 2_000;
/** The hash yields the thread this often. */
const SLICE_MS = 10;

export async function hashPin(pin: string, salt: string): Promise<string> {
  const options = { c: ITERATION_COUNT, dkLen: 32, asyncTick: SLICE_MS };
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, options));
}
