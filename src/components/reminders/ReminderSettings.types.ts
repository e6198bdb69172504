import type { ComponentType } from 'react';

/** A fixation's reminder, on its Settings screen. */
export type ReminderSettingsComponent = ComponentType<{ fixationId: string }>;
