import { cityConfig } from '../domain/cityConfig';

export const PROJECT_ID = 'demo-cabot';

export const LOOPBACK_HOST = '127.0.0.1';

export const CONTACT_EMAIL = 'bonjour@cabot.example';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  tiles: 8083,
  metro: 8081,
  preview: 8082,
} as const;

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${cityConfig.functionsRegion}`;
}

export function getTileUrlTemplate(host: string): string {
  return `http://${host}:${PORTS.tiles}/{z}/{x}/{y}.png`;
}
