import type { LightPreset } from '../core/signal/presets';
import type { Database } from '../ports/Database';

/** Oldest first. */
export function readLightPresets(database: Database): LightPreset[] {
  return database.getRows<LightPreset>('SELECT * FROM LightPreset ORDER BY rowid');
}

export function insertLightPreset(database: Database, preset: LightPreset): void {
  database.run('INSERT INTO LightPreset (id, name, colorHex, rateHz, mode) VALUES (?, ?, ?, ?, ?)', [
    preset.id,
    preset.name,
    preset.colorHex,
    preset.rateHz,
    preset.mode,
  ]);
}
