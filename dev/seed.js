import { seedSamples } from './seedSamples.js';

await seedSamples();
