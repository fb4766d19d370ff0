import type { JapaneseTexts } from '../Texts';

export const cpr: JapaneseTexts['cpr'] = {
  title: '心肺蘇生のリズム',
  modeLabel: '方法',
  modes: { 'hands-only': '胸骨圧迫のみ', '30:2': '30 : 2' },
  when: '反応も、普段どおりの\n呼吸もないときは',
  steps: {
    call: { title: 'まず通報する', detail: 'スピーカーで通話し、周りの人にAEDを頼みます。' },
    position: { title: '胸の真ん中に両手を置く', detail: 'あお向けに寝かせます。ひじはまっすぐ伸ばします。' },
    'hands-only': {
      title: 'リズムに合わせて強く押す',
      detail: '成人は深さ5〜6cm。救助者と交代するまで続けます。',
    },
    '30:2': {
      title: '30回押して、人工呼吸を2回',
      detail: '成人は深さ5〜6cm。人工呼吸は訓練を受けた人のみ。',
    },
  },
  push: { title: 'リズムに合わせて強く押す', detail: '胸の真ん中を1分間に100回。\n成人は深さ5〜6cm。' },
  breathe: {
    title: '人工呼吸を2回',
    detail: '頭を後ろに反らせ、鼻をつまみ、胸が上がるまで息を吹き込みます。',
  },
  swap: '代われる人がいれば交代',
  child: { title: '子ども', detail: '片手か両手で約5 cm。人工呼吸も行う（30 : 2）。' },
  baby: { title: '乳児', detail: '片手の付け根か両手の親指で約4 cm。人工呼吸も行う（30 : 2）。' },
  handPosition: '胸骨の下半分に両手を重ねる',
  keepGoing: '続けてください',
  round: '30回中 · {{roundNumber}}セット目',
  breath: '人工呼吸 {{breathNumber}}/2回目',
};
