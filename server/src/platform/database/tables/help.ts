export type HelpTables = object;
