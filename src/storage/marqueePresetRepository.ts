import type { MarqueePreset } from '../core/signal/presets';
import type { Database } from '../ports/Database';

/** Oldest first. */
export function readMarqueePresets(database: Database): MarqueePreset[] {
  return database.getRows<MarqueePreset>('SELECT * FROM MarqueePreset ORDER BY rowid');
}

/** An existing `id` keeps its text and its index in the list. */
export function writeMarqueePreset(database: Database, { id, text, speed }: MarqueePreset): void {
  database.run(
    `INSERT INTO MarqueePreset (id, text, speed) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET speed = excluded.speed`,
    [id, text, speed],
  );
}
