export const detailsForm = {
  title: 'What is wrong?',
  add: 'Add details',
  edit: 'Edit details',
  examples: 'People, injuries, floor',
  conditions: 'Tap all that apply',
  people: {
    title: 'How many people?',
    increase: 'More people',
    decrease: 'Fewer people',
    clear: 'Remove the number of people',
  },
  floor: {
    title: 'Which floor?',
    increase: 'Higher floor',
    decrease: 'Lower floor',
    clear: 'Remove the floor',
  },
} as const;
