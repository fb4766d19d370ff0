import type { JapaneseTexts } from '../Texts';

export const detailsForm: JapaneseTexts['detailsForm'] = {
  title: 'どんな状況ですか？',
  add: '詳細を追加',
  edit: '詳細を編集',
  examples: '人数、けが、階',
  conditions: '当てはまるものをすべて選択',
  people: { title: '何人ですか？', increase: '人数を増やす', decrease: '人数を減らす', clear: '人数を消す' },
  floor: { title: '何階ですか？', increase: '上の階', decrease: '下の階', clear: '階を消す' },
};
