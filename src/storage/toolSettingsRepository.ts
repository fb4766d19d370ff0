import type { LightMode } from '../core/signal/light';
import { DEFAULT_MARQUEE_SPEED, type MarqueeSpeed } from '../core/signal/marquee';
import type { Database } from '../ports/Database';

/** The values that the user last chose on the Tone, Light and Marquee screens. */
export interface ToolSettings {
  practiceKind: 'tone' | 'metronome';
  /** In hertz for the tone, and in beats per minute for the metronome. */
  practiceValues: { tone: number; metronome: number };
  lightColorHex?: string;
  lightRatesHz: Partial<Record<LightMode, number>>;
  marqueeSpeed: MarqueeSpeed;
}

const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  practiceKind: 'tone',
  practiceValues: { tone: 440, metronome: 120 },
  lightRatesHz: {},
  marqueeSpeed: DEFAULT_MARQUEE_SPEED,
};

/** A corrupt row reads as the defaults. */
export function readToolSettings(database: Database): ToolSettings {
  const [row] = database.getRows<{ json: string }>('SELECT json FROM ToolSettings WHERE json_valid(json)');
  return { ...DEFAULT_TOOL_SETTINGS, ...(row && (JSON.parse(row.json) as Partial<ToolSettings>)) };
}

export function writeToolSettings(database: Database, settings: ToolSettings): void {
  database.run('REPLACE INTO ToolSettings (id, json) VALUES (1, ?)', [JSON.stringify(settings)]);
}
