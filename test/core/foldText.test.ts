import { foldText } from '@/core/foldText';

test.each([
  ['ÉCONOMIE', 'economie'],
  ['E\u0301conomie', 'economie'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İSTANBUL ışık', 'istanbul isik'],
  ['Tiếng Việt', 'tieng viet'],
  ['Λόγος', 'ΛΟΓΟΣ'],
  ['Учёт', 'УЧЕТ'],
  ['שָׁלוֹם', 'שלום'],
  ['أَدَب', 'ادب'],
  ['Ｂ２０４', 'b204'],
  ['ﾃﾞｰﾀ', 'データ'],
  ['Women’s  Studies', "women's studies"],
])('%s folds to the same text as %s', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['숙제', '수'],
  ['がく', 'か'],
  ['मूल', 'मल'],
  ['ข้าว', 'ขาว'],
  ['мой', 'мои'],
])('%s does not contain %s, whose letters differ', (text, query) => {
  expect(foldText(text)).not.toContain(foldText(query));
});
