// SQL cannot read the device's region, so the country service sets the country of a version 1 number.
export const SETTINGS_MIGRATION = `
  ALTER TABLE Settings ADD COLUMN emergencyNumberCountryCode TEXT;
  ALTER TABLE Settings ADD COLUMN contactNumber TEXT;
  ALTER TABLE Settings ADD COLUMN dismissedPermissions TEXT NOT NULL DEFAULT '[]';
  CREATE TABLE CountryChoice (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    countryCode TEXT NOT NULL,
    detectedCountryCode TEXT,
    chosenAtSteadyMs INTEGER NOT NULL
  );
`;
