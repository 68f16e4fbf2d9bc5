import { REVIEW_THRESHOLD } from '@/domains/scan/parser';
import type { TableOptions } from '@/test/builders/scanTable';

import { CELLS, scanTable } from './support';

function listFlaggedNames(options: TableOptions): string[] {
  return scanTable(options)
    .filter(({ confidence }) => confidence < REVIEW_THRESHOLD)
    .map(({ name }) => name);
}

describe('confidence', () => {
  it.each(['Statis...', 'Ma%h', 'Algebra (adv'])('flags only the damaged name %j', (text) => {
    expect(listFlaggedNames({ cells: [...CELLS, { text, day: 2, slot: 0 }] })).toEqual([text]);
  });

  it('flags the odd spelling of a name that other cells agree on', () => {
    const cells = ['Geography', 'Geography', 'Geograpny'].map((text, day) => ({
      text,
      day,
      slot: 0,
    }));
    expect(listFlaggedNames({ cells })).toEqual(['Geograpny']);
  });

  it('flags a block that ends in the middle of a period', () => {
    const cells = [...CELLS, { text: 'Drama', day: 2, slot: 0, slotCount: 1.45 }];
    expect(listFlaggedNames({ cells, style: 'blocks' })).toEqual(['Drama']);
  });

  it('flags every draft when the periods had to be counted', () => {
    const names = ['Physics', 'History', 'Drama', 'Music', 'Latin', 'Biology'];
    const cells = names.map((text, index) => ({
      text,
      day: Math.floor(index / 3),
      slot: index % 3,
    }));
    expect(listFlaggedNames({ cells, slots: ['', '', ''] })).toEqual(names);
  });
});
