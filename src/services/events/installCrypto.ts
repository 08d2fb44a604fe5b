import { getRandomValues, randomUUID } from 'expo-crypto';

// ical-generator calls the global `crypto.randomUUID` for every event, and Hermes has no global `crypto`.
globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto;
