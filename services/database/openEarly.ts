import { readDatabase } from '.';

// Opening is the slowest part of a launch, so it starts before React loads. The first read meets any failure again.
readDatabase(async () => undefined).catch(() => undefined);
