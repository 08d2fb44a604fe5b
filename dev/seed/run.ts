import { PORTS } from '../config';
import { createSeedContext, type SeedStep } from './context';
import { seedAccounts } from './seedAccounts';
import { seedArticles } from './seedArticles';
import { seedPhotos, seedPlaces, seedRedZones } from './seedCity';
import { seedDogs } from './seedDogs';
import { seedEvents } from './seedEvents';
import { seedFriends } from './seedFriends';
import { seedPromotions } from './seedPromotions';
import { seedReviews } from './seedReviews';

const SEED_STEPS: SeedStep[] = [
  seedPhotos,
  seedRedZones,
  seedPlaces,
  seedArticles,
  seedPromotions,
  seedEvents,
  seedReviews,
  seedAccounts,
  seedDogs,
  seedFriends,
];

/** The Admin SDK would retry a refused connection for a minute before reporting it. */
async function assertEmulatorRunning(): Promise<void> {
  await fetch(`http://127.0.0.1:${PORTS.firestore}`).catch(() => {
    throw new Error(`the Firestore emulator is not running on port ${PORTS.firestore}`);
  });
}

async function seedEmulators(): Promise<void> {
  await assertEmulatorRunning();
  const context = createSeedContext();
  const summaries: string[] = [];
  for (const seedStep of SEED_STEPS) {
    summaries.push(await seedStep(context));
  }
  await context.firestore.terminate();
  console.log(`Seeded ${summaries.join(', ')}.`);
}

seedEmulators().catch((error: unknown) => {
  console.error(`Seeding failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
});
