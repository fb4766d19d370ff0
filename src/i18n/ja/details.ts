import type { JapaneseTexts } from '../Texts';

export const details: JapaneseTexts['details'] = {
  conditions: {
    children: '子どもあり',
    trapped: '閉じ込め',
    cannotWalk: '歩けない',
    bleeding: '出血',
    unconscious: '意識なし',
  },
  personCount_other: '{{count}}人',
  manyPeople: '{{limit}}人以上',
  groundFloor: '地上階',
  upperFloor: '地上階の{{level}}つ上の階',
  basement: '地下{{level}}階',
  battery: '電池{{percent}}%',
};
