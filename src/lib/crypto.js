import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

const hexOf = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** 192 random bits in hexadecimal. */
export const randomId = () => hexOf(getRandomValues(new Uint8Array(24)));

export const sha256Of = async (buffer) =>
  hexOf(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(buffer))));
