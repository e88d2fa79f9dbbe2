import type pg from "pg";

export const seedPlaces: (pool: pg.Pool) => Promise<void> = () => Promise.resolve();
