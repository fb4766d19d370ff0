export const details = {
  conditions: {
    children: 'Children',
    trapped: 'Trapped',
    cannotWalk: 'Cannot walk',
    bleeding: 'Bleeding',
    unconscious: 'Unconscious',
  },
  personCount_one: '{{count}} person',
  personCount_other: '{{count}} people',
  manyPeople: '{{limit}}+ people',
  // Countries number floors differently, so the text counts from the ground.
  groundFloor: 'Ground floor',
  upperFloor: 'Floor {{level}} above ground',
  basement: 'Basement {{level}}',
  battery: 'Battery {{percent}}%',
} as const;
