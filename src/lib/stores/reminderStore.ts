import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Reminder } from '@/lib/domain/reminders';
import { createPersistStorage } from './persistence';

interface ReminderState {
  /** False until the reminders have been read from the device. */
  isLoaded: boolean;
  remindersByFixation: Record<string, Reminder | undefined>;
  /** The day of the latest save. It covers the gap between sending a draft and its summary. */
  savedDaysByFixation: Record<string, string | undefined>;
  /** The notification permission, as last reported by the system. */
  hasPermission: boolean;
}

export const useReminderStore = create<ReminderState>()(
  persist(
    (): ReminderState => ({
      isLoaded: false,
      remindersByFixation: {},
      savedDaysByFixation: {},
      hasPermission: false,
    }),
    {
      name: 'reminders',
      version: 1,
      storage: createPersistStorage(AsyncStorage),
      onRehydrateStorage: () => markLoaded,
    },
  ),
);

function markLoaded(): void {
  useReminderStore.setState({ isLoaded: true });
}

/** An undefined `reminder` turns it off. */
export function setReminder(fixationId: string, reminder: Reminder | undefined): void {
  useReminderStore.setState(({ remindersByFixation }) => ({
    remindersByFixation: { ...remindersByFixation, [fixationId]: reminder },
  }));
}

export function recordSavedDay(fixationId: string, day: string): void {
  const { savedDaysByFixation } = useReminderStore.getState();
  if (savedDaysByFixation[fixationId] === day) return;
  useReminderStore.setState({ savedDaysByFixation: { ...savedDaysByFixation, [fixationId]: day } });
}

export function clearReminders(): void {
  useReminderStore.setState({ remindersByFixation: {}, savedDaysByFixation: {} });
}
