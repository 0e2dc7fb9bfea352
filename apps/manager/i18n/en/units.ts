export const units = {
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
} as const;
