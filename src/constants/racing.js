export const SESSION_TYPES = [
  { value: 'practice', label: 'Practice' },
  { value: 'qualifier', label: 'Qualifier' },
  { value: 'final', label: 'Final' },
];
