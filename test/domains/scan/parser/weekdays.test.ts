import { CELLS, EXPECTED_PERIODS, formatPeriods, scanTable } from './support';

describe('weekday headers', () => {
  it.each([
    'Monday|Tuesday|Wednesday|Thursday|Friday',
    'M|T|W|T|F',
    'Mon 14/9|Tue 15/9|Wed 16/9|Thu 17/9|Fri 18/9',
    'Mo|Di|Mi|Do|Fr',
    'LUNES|MARTES|MIERCOLES|JUEVES|VIERNES',
    'Segunda-feira|Terça-feira|Quarta-feira|Quinta-feira|Sexta-feira',
    'Pazartesi|Salı|Çarşamba|Perşembe|Cuma',
    'Thứ 2|Thứ 3|Thứ 4|Thứ 5|Thứ 6',
    '星期一|星期二|星期三|星期四|星期五',
    '月|火|水|木|金',
    '월요일|화요일|수요일|목요일|금요일',
    'सोमवार|मंगलवार|बुधवार|गुरुवार|शुक्रवार',
    'Mondey|Tusday|Wensday|Thursday|Firday',
  ])('reads %s', (days) => {
    expect(formatPeriods(scanTable({ cells: CELLS, days: days.split('|') }))).toEqual(
      EXPECTED_PERIODS,
    );
  });

  it('reads a week that starts on Sunday', () => {
    const drafts = scanTable({ cells: CELLS, days: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu'] });
    expect(formatPeriods(drafts)).toEqual([
      'History day 1, 3+1',
      'Chemistry day 4, 4+3',
      'Physics day 7, 1+2',
    ]);
  });

  it('adds no day that the table skips', () => {
    const cells = [{ text: 'Physics', day: 1, slot: 0 }];
    expect(formatPeriods(scanTable({ cells, days: ['Monday', 'Wednesday', 'Friday'] }))).toEqual([
      'Physics day 3, 1+1',
    ]);
  });

  it.each([[['一', '二']], [['二', '五']]])(
    'infers the days whose names %j were missed',
    (missedTexts) => {
      const drafts = scanTable({ cells: CELLS, days: [...'一二三四五'], missedTexts });
      expect(formatPeriods(drafts)).toEqual(EXPECTED_PERIODS);
    },
  );

  it('corrects 二 that was read as 一', () => {
    const drafts = scanTable({ cells: CELLS, days: [...'—一三四五'], missedTexts: ['—'] });
    expect(formatPeriods(drafts)).toEqual(EXPECTED_PERIODS);
  });

  it('does not take a notes column for Saturday', () => {
    const cells = [...CELLS, { text: 'Bring a coat', day: 5, slot: 0 }];
    const days = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Remarks'];
    expect(formatPeriods(scanTable({ cells, days }))).toEqual(EXPECTED_PERIODS);
  });
});
