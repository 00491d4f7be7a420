import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no `crypto`, and ical-generator asks it for an id even when it is given one.
globalThis.crypto ??= { getRandomValues, randomUUID };
