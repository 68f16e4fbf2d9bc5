import { fireEvent, screen } from '@testing-library/react-native';

import {
  CELLS,
  listDraftLabels,
  listStoredClasses,
  MISREAD_CELL,
  openReview,
  pressButton,
} from './support';

const WITH_MISREAD_CELL = { cells: [...CELLS, MISREAD_CELL] };

function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

function listDraftNames() {
  return listDraftLabels().map((label) => label.split(',')[0]);
}

describe('the drafts', () => {
  it('are grouped by course', async () => {
    await openReview();
    expect(listDraftLabels()).toEqual([
      'Physics, Mon · 08:00–09:50, A101',
      'Physics, Thu · 09:00–09:50, A101',
      'History, Tue · 10:00–10:50, B204',
    ]);
  });

  it('are previewed as a week', async () => {
    await openReview();
    expect(screen.getByLabelText('Preview of a week with Physics and History')).toBeOnTheScreen();
  });

  it('are five for five courses, one of which has only a name', async () => {
    const texts = ['Physics\nA101', 'History\nB204', 'Drama', 'Biology\nC310', 'French\nD115'];
    await openReview({ cells: texts.map((text, day) => ({ text, day, slot: day })) });
    expect(listDraftNames()).toEqual(['Physics', 'History', 'Drama', 'Biology', 'French']);
  });

  it('keep text that fits no pattern, in its cell', async () => {
    await openReview({ cells: [...CELLS, { text: 'CSE1002-ELA-SJT516', day: 2, slot: 4 }] });
    expect(listDraftLabels()).toContain('CSE1002-ELA-SJT516, Wed · 13:00–13:50');
  });

  it('start with a flagged one', async () => {
    await openReview(WITH_MISREAD_CELL);
    expect(listDraftLabels()[0]).toBe('Phy$1c5, Fri · 11:00–11:50, May be misread');
  });

  it('can be compared with the picture', async () => {
    await openReview();
    await pressButton('Show picture');
    expect(screen.getByRole('img', { name: 'The scanned picture' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('removes the flag', async () => {
    await openReview(WITH_MISREAD_CELL);
    await pressButton('Edit Phy$1c5');
    enterName('Psychology');
    await pressButton('Save');
    expect(listDraftLabels()).toContain('Psychology, Fri · 11:00–11:50');
  });

  it('renames every session of the course', async () => {
    await openReview();
    await pressButton(/^Physics, Mon/);
    enterName('Mechanics');
    await pressButton('Save');
    expect(listDraftNames()).toEqual(['Mechanics', 'Mechanics', 'History']);
  });

  it('renames one session when the switch is off', async () => {
    await openReview();
    await pressButton(/^Physics, Mon/);
    enterName('Mechanics');
    fireEvent.press(await screen.findByRole('switch', { name: 'Rename all 2 class times' }));
    await pressButton('Save');
    expect(listDraftNames()).toEqual(['Mechanics', 'History', 'Physics']);
  });

  it('changes the day and the length', async () => {
    const app = await openReview();
    await pressButton(/^History, Tue/);
    fireEvent.press(screen.getByRole('radio', { name: 'Friday' }));
    await pressButton('One period longer');
    await pressButton('Save');
    await pressButton('Confirm');
    expect(await listStoredClasses(app)).toContain('History day 5, 3+2');
  });

  it('refuses an empty name', async () => {
    await openReview();
    await pressButton(/^History, Tue/);
    enterName(' ');
    await pressButton('Save');
    expect(screen.getByText('Enter a name for the course')).toBeOnTheScreen();
  });

  it('asks before typed text is lost', async () => {
    await openReview();
    await pressButton(/^History, Tue/);
    enterName('Geography');
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('adds a missing class', async () => {
    await openReview();
    await pressButton('Add a missing class');
    enterName('Drama');
    await pressButton('Save');
    expect(listDraftLabels()).toContain('Drama, Mon · 08:00–08:50');
  });
});

describe('merging', () => {
  it('moves a misread name into its course', async () => {
    await openReview(WITH_MISREAD_CELL);
    await pressButton(/^Options for Phy\$1c5/);
    await pressButton('Merge');
    await pressButton('Physics');
    expect(listDraftNames()).toEqual(['Physics', 'Physics', 'Physics', 'History']);
  });

  it('joins two cells of one day into one class', async () => {
    await openReview({ cells: [...CELLS, { text: 'Seminar', day: 1, slot: 3 }] });
    await pressButton(/^Options for Seminar/);
    await pressButton('Merge');
    await pressButton(/^History, Tue/);
    expect(listDraftLabels().slice(2)).toEqual(['History, Tue · 10:00–11:50, B204']);
  });
});

describe('dropping', () => {
  it('leaves the draft out of the timetable', async () => {
    const app = await openReview();
    await pressButton(/^Options for Physics, Thu/);
    await pressButton('Drop');
    await pressButton('Confirm');
    expect(await listStoredClasses(app)).toEqual(['History day 2, 3+1', 'Physics day 1, 1+2']);
  });

  it('can be undone', async () => {
    await openReview();
    await pressButton(/^Options for Physics, Thu/);
    await pressButton('Drop the whole course');
    expect(listDraftNames()).toEqual(['History']);
    await pressButton('Undo');
    expect(listDraftNames()).toEqual(['Physics', 'Physics', 'History']);
  });
});

it('asks before leaving, and keeps the drafts', async () => {
  await openReview();
  await pressButton('Close');
  await pressButton('Keep reviewing');
  expect(listDraftLabels()).toHaveLength(3);
});
