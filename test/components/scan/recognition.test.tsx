import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTimers, renderApp } from '@/test/support/renderApp';

import {
  listDraftLabels,
  openReview,
  openScan,
  preparePicture,
  pressButton,
  readStoredState,
  scanTable,
} from './support';

async function scanBlankImage(app) {
  app.images.queuePick({ width: 200, height: 100 });
  await pressButton('Choose a picture');
}

describe('choosing a picture', () => {
  it('scans a file when the camera is denied', async () => {
    const app = await openScan();
    app.images.failSource('camera', 'denied');
    await pressButton('Take a photo');
    expect(screen.getByText('Termbell can’t use the camera')).toBeOnTheScreen();

    app.images.queuePick(preparePicture(app));
    await pressButton('Choose a file');
    expect(listDraftLabels()).toHaveLength(3);
  });

  it('reads the script of the phone’s language', async () => {
    const app = await openScan({}, { locale: { languageTag: 'ja-JP' } });
    await scanBlankImage(app);
    expect(app.textRecognizer.calls).toMatchObject([{ script: 'japanese' }]);
  });

  it('reads the script that the student chose', async () => {
    const app = await openScan();
    fireEvent.press(screen.getByLabelText(/^Written in/));
    await advanceTimers(10);
    fireEvent.press(screen.getByText('Korean'));
    await scanBlankImage(app);
    expect(app.textRecognizer.calls).toMatchObject([{ script: 'korean' }]);
  });

  it('remembers the chosen script after a restart', async () => {
    const app = await openScan();
    fireEvent.press(screen.getByLabelText(/^Written in/));
    await advanceTimers(10);
    fireEvent.press(screen.getByText('Korean'));
    await app.restart('/scan');
    await scanBlankImage(app);
    expect(app.textRecognizer.calls).toMatchObject([{ script: 'korean' }]);
  });

  it('continues with a photo that was taken while Android had ended the app', async () => {
    const app = await openScan();
    app.images.setPendingPicture(preparePicture(app));
    await app.restart();
    await advanceTimers(10);
    expect(listDraftLabels()).toHaveLength(3);
  });
});

describe('a failed scan', () => {
  it('acceptance check 4: a blank image gives "No timetable detected" and no course', async () => {
    const app = await openScan();
    await scanBlankImage(app);
    expect(screen.getByRole('heading', { name: 'No timetable detected' })).toBeOnTheScreen();
    expect((await readStoredState(app)).schedule.courses).toEqual([]);
  });

  it('can be tried again', async () => {
    const app = await openScan();
    await scanBlankImage(app);
    await pressButton('Try again');
    await scanTable(app);
    expect(listDraftLabels()).toHaveLength(3);
  });

  it.each([
    ['/course/new', openScan],
    ['/timetable/new', () => renderApp({ url: '/scan' })],
  ])('offers to build manually at %s', async (pathname, openApp) => {
    const app = await openApp();
    await scanBlankImage(app);
    await pressButton('Build manually');
    expect(app.getPathname()).toBe(pathname);
  });

  it('says when the file is not a picture', async () => {
    const app = await openScan();
    app.images.queuePick({ width: 1, height: 1, isUnreadable: true });
    await pressButton('Choose a file');
    expect(screen.getByText('Couldn’t read that picture')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the back button', () => act(async () => router.back())],
  ])('with %s ignores the late result', async (_, cancelScan) => {
    const app = await openScan();
    const resumeRecognition = app.textRecognizer.pause();
    await scanTable(app);
    expect(screen.getByRole('progressbar', { name: 'Scanning' })).toBeOnTheScreen();

    await cancelScan();
    resumeRecognition();
    await advanceTimers(10);
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

describe('temporary images', () => {
  it('are deleted after Confirm', async () => {
    const app = await openReview();
    await pressButton('Confirm');
    expect(app.images.listTemporaryUris()).toEqual([]);
  });

  it('are deleted when the review is discarded', async () => {
    const app = await openReview();
    await pressButton('Close');
    await pressButton('Discard');
    expect(app.images.listTemporaryUris()).toEqual([]);
  });

  it('are deleted when no timetable is detected', async () => {
    const app = await openScan();
    await scanBlankImage(app);
    expect(app.images.listTemporaryUris()).toEqual([]);
  });

  it('are deleted when recognition fails', async () => {
    const app = await openScan();
    app.textRecognizer.setFailing(true);
    await scanBlankImage(app);
    expect(app.images.listTemporaryUris()).toEqual([]);
  });

  it('are deleted after Cancel', async () => {
    const app = await openScan();
    const resumeRecognition = app.textRecognizer.pause();
    await scanTable(app);
    await pressButton('Cancel');
    resumeRecognition();
    await advanceTimers(10);
    expect(app.images.listTemporaryUris()).toEqual([]);
  });
});
