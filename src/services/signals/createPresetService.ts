import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseText, type TextError } from '../../core/message/text';
import { resolveLightSettings } from '../../core/signal/light';
import { parseMarqueeText } from '../../core/signal/marquee';
import { type LightPreset, type MarqueePreset, MAX_PRESET_NAME_LENGTH } from '../../core/signal/presets';
import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import { deleteRow, type PresetTable } from '../../storage/deleteRow';
import { insertLightPreset, readLightPresets } from '../../storage/lightPresetRepository';
import { readMarqueePresets, writeMarqueePreset } from '../../storage/marqueePresetRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import { createRandomId } from '../utilities/createRandomId';

/** Both lists are oldest first. */
export interface PresetState {
  lightPresets: readonly LightPreset[];
  marqueePresets: readonly MarqueePreset[];
}

/** A toast has already reported `write-failed`. */
export type PresetError = TextError | { reason: 'duplicate-name' } | { reason: 'write-failed' };

export type SavePresetResult = { isSaved: true; id: string } | { isSaved: false; error: PresetError };

/** Restores a deleted preset at its index. A deletion that failed returns null instead. */
export type UndoDeletion = () => void;

export interface PresetService {
  store: StoreApi<PresetState>;
  /** `name` is the typed text. Names that differ only in case are duplicates. */
  saveLightPreset: (preset: Omit<LightPreset, 'id'>) => SavePresetResult;
  /** `text` is the typed text. Saving an existing text updates its speed. */
  saveMarqueePreset: (preset: Omit<MarqueePreset, 'id'>) => SavePresetResult;
  deleteLightPreset: (id: string) => UndoDeletion | null;
  deleteMarqueePreset: (id: string) => UndoDeletion | null;
  /** Reloads both lists from the database. */
  resetState: () => void;
}

interface Dependencies {
  database: Database;
  errorReporter: ErrorReporter;
  ports: Pick<Ports, 'randomSource'>;
}

export function createPresetService({ database, errorReporter, ports }: Dependencies): PresetService {
  const store = createStore(readState);

  function readState(): PresetState {
    return { lightPresets: readLightPresets(database), marqueePresets: readMarqueePresets(database) };
  }

  function reloadFromDatabase(): void {
    store.setState(readState());
  }

  function writePresets(operation: string, write: () => void): boolean {
    if (!errorReporter.tryWrite(operation, write)) return false;
    reloadFromDatabase();
    return true;
  }

  function savePreset(id: string, write: () => void): SavePresetResult {
    if (writePresets('savePreset', write)) return { isSaved: true, id };
    return { isSaved: false, error: { reason: 'write-failed' } };
  }

  function saveLightPreset(preset: Omit<LightPreset, 'id'>): SavePresetResult {
    const parsedName = parseText(preset.name, MAX_PRESET_NAME_LENGTH);
    if (!parsedName.isValid) return { isSaved: false, error: parsedName.error };
    const name = parsedName.text;
    if (store.getState().lightPresets.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
      return { isSaved: false, error: { reason: 'duplicate-name' } };
    }
    const { colorHex, rateHz } = resolveLightSettings(preset);
    const id = createRandomId(ports.randomSource);
    return savePreset(id, () =>
      insertLightPreset(database, { id, name, colorHex, rateHz, mode: preset.mode }),
    );
  }

  function saveMarqueePreset(preset: Omit<MarqueePreset, 'id'>): SavePresetResult {
    const parsedText = parseMarqueeText(preset.text);
    if (!parsedText.isValid) return { isSaved: false, error: parsedText.error };
    const { text } = parsedText;
    const id =
      store.getState().marqueePresets.find((other) => other.text === text)?.id ??
      createRandomId(ports.randomSource);
    return savePreset(id, () => writeMarqueePreset(database, { id, text, speed: preset.speed }));
  }

  function deletePreset(table: PresetTable, id: string): UndoDeletion | null {
    let restoreRow: (() => void) | undefined;
    const isDeleted = writePresets('deletePreset', () => {
      restoreRow = deleteRow(database, table, id);
    });
    return isDeleted ? () => writePresets('restorePreset', () => restoreRow?.()) : null;
  }

  return {
    store,
    saveLightPreset,
    saveMarqueePreset,
    deleteLightPreset: (id) => deletePreset('LightPreset', id),
    deleteMarqueePreset: (id) => deletePreset('MarqueePreset', id),
    resetState: reloadFromDatabase,
  };
}
