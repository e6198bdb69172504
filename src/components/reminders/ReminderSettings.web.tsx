import type { ReminderSettingsComponent } from './ReminderSettings.types';

/** A browser cannot schedule a notification. */
export const ReminderSettings: ReminderSettingsComponent = () => null;
