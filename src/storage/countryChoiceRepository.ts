import type { Database } from '../ports/Database';

/** The user's correction of the detected country. */
export interface CountryChoice {
  countryCode: string;
  /** The country that was detected at `chosenAtSteadyMs`. */
  detectedCountryCode: string | null;
  chosenAtSteadyMs: number;
}

export function readCountryChoice(database: Database): CountryChoice | null {
  const [row] = database.getRows<CountryChoice>(
    'SELECT countryCode, detectedCountryCode, chosenAtSteadyMs FROM CountryChoice',
  );
  return row ?? null;
}

export function writeCountryChoice(database: Database, choice: CountryChoice | null): void {
  if (!choice) {
    database.run('DELETE FROM CountryChoice');
    return;
  }
  database.run(
    'REPLACE INTO CountryChoice (id, countryCode, detectedCountryCode, chosenAtSteadyMs) VALUES (1, ?, ?, ?)',
    [choice.countryCode, choice.detectedCountryCode, choice.chosenAtSteadyMs],
  );
}
