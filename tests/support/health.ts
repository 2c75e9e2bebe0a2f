import { saveAppointment } from '@/store/appointments';
import { outputsSettled } from '@/store/outputs';

export const result = (test, value, text = null) => ({ test, custom: false, result: value, text });
export const lab = (kind, value, below = false) => ({ kind, value, below });

/** Saves an appointment at an ISO 8601 time, and returns its id. */
export const book = async (at, changes = {}) => {
  const id = await saveAppointment({
    typeId: 'sti_screening',
    at: Date.parse(at),
    officeId: null,
    reminderMinutesBefore: null,
    notes: null,
    status: 'planned',
    results: [],
    labs: [],
    ...changes,
  });
  await outputsSettled();
  return id;
};
