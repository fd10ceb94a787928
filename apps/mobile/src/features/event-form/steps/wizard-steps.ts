import type { EventFormValues } from '../event-form-schema';

export const WIZARD_STEPS: {
  label: string;
  title: string;
  fieldNames: (keyof EventFormValues)[];
}[] = [
  { label: 'What', title: "What's the occasion?", fieldNames: ['name', 'description'] },
  { label: 'Where', title: 'Where is it?', fieldNames: ['locationText'] },
  { label: 'When', title: 'When is it?', fieldNames: ['localStart', 'localEnd', 'timeZone'] },
  { label: 'Review', title: 'Does this look right?', fieldNames: [] },
];

export const STEP_INDEXES = { details: 0, location: 1, time: 2, review: 3 } as const;
