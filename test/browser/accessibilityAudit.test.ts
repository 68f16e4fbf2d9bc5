import { listAccessibilityProblems } from '@/scripts/preview/accessibility';

import { createPreview } from './harness';

async function auditHtml(html: string) {
  const { page } = await createPreview();
  await page.setContent(`<body style="margin: 0">${html}</body>`);
  return listAccessibilityProblems(page);
}

const TARGET_STYLE = 'style="width: 44px; height: 44px"';

test('a named button of 44 pt passes', async () => {
  expect(await auditHtml(`<div role="button" ${TARGET_STYLE}>OK</div>`)).toEqual([]);
});

test('grey text on white fails on contrast', async () => {
  expect(await auditHtml('<div style="color: #777">Room</div>')).toEqual([
    'contrast of 4.48: "Room" at 0,0',
  ]);
});

test('contrast is measured against a sibling that is painted underneath', async () => {
  const html = `<div style="position: absolute; inset: 0; background: black; pointer-events: none"></div>
    <div style="position: relative">Room</div>`;

  expect(await auditHtml(html)).toEqual(['contrast of 1.00: "Room" at 0,0']);
});

test('a focusable element needs a role and a name', async () => {
  expect(await auditHtml(`<div tabindex="0" ${TARGET_STYLE}></div>`)).toEqual([
    'no role: "" at 0,0',
    'no name: "" at 0,0',
  ]);
});

test('a small target fails unless it is part of the grid', async () => {
  const html = `<div role="button" style="width: 44px; height: 30px">A</div>
    <div role="button" data-testid="grid-block" style="height: 30px">B</div>`;

  expect(await auditHtml(html)).toEqual(['target of 44×30: "A" at 0,0']);
});

test('a word that is cut off without an ellipsis fails', async () => {
  expect(await auditHtml('<div style="width: 20px; overflow: hidden">Algebra</div>')).toEqual([
    'clipped text: "Algebra" at 0,0',
  ]);
});
