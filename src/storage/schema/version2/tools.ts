export const TOOLS_MIGRATION = `
  CREATE TABLE ToolSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );
`;
