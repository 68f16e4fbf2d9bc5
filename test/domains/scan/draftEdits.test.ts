import { joinDrafts, listJoinableDrafts, listOtherCourseNames } from '@/domains/scan/draftEdits';
import { applyFormValues, createFormValues } from '@/domains/scan/draftForm';
import { buildDraft } from '@/test/builders/scanDrafts';
import { buildSchedule } from '@/test/builders/schedule';

function joinTwo(sourceFields, targetFields) {
  const [source, target] = [buildDraft({ name: 'Lab', ...sourceFields }), buildDraft(targetFields)];
  return joinDrafts([source, target], source, target);
}

describe('joinDrafts', () => {
  it('spans the periods of both', () => {
    const drafts = joinTwo(
      { timing: { kind: 'periods', startPeriod: 3, periodCount: 2 } },
      { timing: { kind: 'periods', startPeriod: 2, periodCount: 1 } },
    );
    expect(drafts).toMatchObject([{ name: 'Physics', timing: { startPeriod: 2, periodCount: 3 } }]);
  });

  it('keeps a room that only the source has', () => {
    expect(joinTwo({ classroom: 'A1' }, {})[0].classroom).toBe('A1');
  });

  it.each([
    [[1, 2], 'every', [1, 2]],
    [[9], [1, 2], [1, 2, 9]],
    ['odd', 'even', 'every'],
  ])('unites the weeks %j and %j', (source, target, expected) => {
    expect(joinTwo({ weeks: source }, { weeks: target })[0].weeks).toEqual(expected);
  });
});

it('offers to join only the adjacent drafts of the same day', () => {
  const drafts = [
    buildDraft(),
    buildDraft({ name: 'Next', timing: { kind: 'times', startMinute: 600, endMinute: 650 } }),
    buildDraft({ name: 'Later', timing: { kind: 'times', startMinute: 840, endMinute: 890 } }),
    buildDraft({ name: 'Friday', weekday: 5 }),
  ];
  expect(listJoinableDrafts(drafts, drafts[0])).toMatchObject([{ name: 'Next' }]);
});

it('lists the most similar course name first', () => {
  const courses = [{ name: 'Art' }, { name: 'Phys1cs' }, { name: 'Physics' }];
  expect(listOtherCourseNames(courses, buildDraft())).toEqual(['Phys1cs', 'Art']);
});

describe('applyFormValues', () => {
  const schedule = buildSchedule();

  function saveUnchanged(draft) {
    const table = { drafts: [draft], periods: null };
    return applyFormValues(table, draft, createFormValues(draft, schedule), schedule)[0];
  }

  it('keeps untouched weeks that are past the term', () => {
    expect(saveUnchanged(buildDraft({ weeks: [20, 21] })).weeks).toEqual([20, 21]);
  });

  it('keeps period numbers for a picture without times', () => {
    const timing = { kind: 'periods', startPeriod: 3, periodCount: 2 };
    expect(saveUnchanged(buildDraft({ timing })).timing).toEqual(timing);
  });

  it('keeps untouched times that match the periods', () => {
    expect(saveUnchanged(buildDraft()).timing).toEqual({
      kind: 'times',
      startMinute: 480,
      endMinute: 580,
    });
  });
});
