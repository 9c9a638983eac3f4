export type SettingsTables = object;
