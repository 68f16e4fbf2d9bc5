import { planTimetable, type Plan, type PlannedSession } from './plan';
import type { Random } from './random';

export interface Layout {
  /** Names the kind of layout, for the directory. */
  kind: string;
  plan: Plan;
  html: string;
  width: number;
  printsNumbers: boolean;
  printsTimes: boolean;
}

interface TableCell {
  html: string;
  style?: string;
  slotSpan?: number;
  daySpan?: number;
}

function renderRows({ name, rows }: PlannedSession, detailStyle: string): string {
  return rows.map((row) => `<div style="${row === name ? '' : detailStyle}">${row}</div>`).join('');
}

function pickDetailStyle(random: Random): string {
  return random.pickOne(['', 'font-size:.8em', 'font-size:.85em;opacity:.7']);
}

/** Turns a grid indexed by slot, then day, into HTML rows. Null marks a cell covered by a span. */
function renderGrid(grid: (TableCell | null)[][], hasDayRows: boolean): string {
  const rows = hasDayRows ? (grid[0] ?? []).map((_, day) => grid.map((cells) => cells[day])) : grid;
  const renderCell = ({ html, style = '', slotSpan = 1, daySpan = 1 }: TableCell) => {
    const [rowSpan, columnSpan] = hasDayRows ? [daySpan, slotSpan] : [slotSpan, daySpan];
    return `<td rowspan=${rowSpan} colspan=${columnSpan} style="${style}">${html}</td>`;
  };
  return rows
    .map((cells) => `<tr>${cells.map((cell) => (cell ? renderCell(cell) : '')).join('')}</tr>`)
    .join('');
}

/** An HTML table, as a portal, a spreadsheet or a printed sheet shows it. */
export function createTableLayout(random: Random): Layout {
  const hasDayRows = random.getChance(0.35);
  const axis = random.pickOne([
    'numbers',
    'both',
    'both',
    'ranges',
    'ranges',
    'starts',
    ...(hasDayRows ? [] : ['halves']),
  ]);
  const plan = planTimetable(random, { starts: 60, halves: 30 }[axis] ?? null);
  const { theme, language, days, slots, lunchIndex, formatTime } = plan;
  const rulings = random.pickOne([
    'ruled',
    'ruled',
    'ruled',
    'cards',
    'striped',
    'underlined',
    'borderless',
  ]);
  const isColored = random.getChance(0.5);
  const isRepeated = (!isColored && !['ruled', 'cards'].includes(rulings)) || random.getChance(0.2);
  const [periodFormat, separator] = [
    random.pickOne(language.periodFormats.split('|')),
    random.pickOne(['-', ' - ', '<br>', ' ~ ']),
  ];
  const detailStyle = pickDetailStyle(random);

  const grid: (TableCell | null)[][] = slots.map(({ start, end }, index) => {
    const number = periodFormat.replace('#', String(index + 1));
    const range = formatTime(start) + separator + formatTime(end);
    const label =
      { numbers: number, both: `${number}<br>${range}`, starts: formatTime(start) }[axis] ?? range;
    const cells = days.map(({ weekday }) => {
      const session = plan.sessions.find(
        (other) =>
          other.weekday === weekday &&
          index >= other.slotIndex &&
          index < other.slotIndex + other.slotCount,
      );
      if (!session) return { html: '' };
      if (!isRepeated && session.slotIndex !== index) return null;
      const style = isColored ? `background:${session.color};color:${session.textColor}` : '';
      return {
        html: renderRows(session, detailStyle),
        style,
        slotSpan: isRepeated ? 1 : session.slotCount,
      };
    });
    return [{ html: label, style: 'font-size:.85em' }, ...cells];
  });
  if (lunchIndex !== null) {
    const lunch = { html: language.lunch, daySpan: days.length };
    grid.splice(lunchIndex, 0, [{ html: '' }, lunch, ...days.slice(1).map(() => null)]);
  }
  const headerStyle = `font-weight:bold;${random.pickOne(['', `background:${theme.stripe}`, 'background:#24477a;color:#fff'])}`;
  grid.unshift(
    ['', ...days.map(({ label }) => label)].map((html) => ({ html, style: headerStyle })),
  );

  const rulingCss = {
    ruled: `td{border:1px solid ${theme.ruling}}`,
    cards: `table{border-collapse:separate!important;border-spacing:5px}td{background:${theme.stripe};border-radius:8px}`,
    striped: `tr:nth-child(odd){background:${theme.stripe}}`,
    underlined: `td{border-bottom:1px solid ${theme.ruling}}`,
  }[rulings];
  const html = `<style>table{width:100%;border-collapse:collapse;table-layout:${random.pickOne(['fixed', 'auto'])}}
    td{padding:${random.getInteger(3, 10)}px;overflow-wrap:break-word;height:${random.pickOne([24, 50])}px;
    text-align:${random.pickOne(['center', 'center', 'left'])};vertical-align:${random.pickOne(['middle', 'middle', 'top'])}}
    ${rulingCss ?? ''}</style><table>${renderGrid(grid, hasDayRows)}</table>`;
  return {
    kind: `${hasDayRows ? 'rows' : 'columns'}-${rulings}-${axis}`,
    plan,
    html,
    width: hasDayRows ? 1400 : random.pickOne([950, 1200]),
    printsNumbers: ['numbers', 'both'].includes(axis),
    printsTimes: axis !== 'numbers',
  };
}

/** Colored blocks over a grid, as an app or a web calendar shows them. */
export function createBlockLayout(random: Random): Layout {
  const axis = random.pickOne(['periods', 'on-line', 'below-line', 'bare-hours']);
  const isPeriods = axis === 'periods';
  const plan = planTimetable(random, isPeriods ? null : 30);
  const { theme, days, slots, formatTime } = plan;
  const width = days.length > 5 ? random.pickOne([800, 1200]) : random.pickOne([620, 1100]);
  const [gutterWidth, headerHeight, slotHeight] = [
    72,
    56,
    isPeriods ? 92 : random.getInteger(40, 50),
  ];
  const dayWidth = (width - gutterWidth) / days.length;
  const [inset, radius, hasOwnTimes] = [
    random.getInteger(0, 3),
    random.pickOne([0, 4, 10]),
    !isPeriods && random.getChance(0.3),
  ];
  const [detailStyle, justify, hasGrid] = [
    pickDetailStyle(random),
    random.pickOne(['start', 'start', 'center']),
    random.getChance(0.8),
  ];
  const renderBox = (
    left: number,
    top: number,
    boxWidth: number,
    height: number,
    style: string,
    html = '',
  ) =>
    `<div style="position:absolute;box-sizing:border-box;display:flex;flex-direction:column;left:${left}px;top:${top}px;width:${boxWidth}px;height:${height}px;${style}">${html}</div>`;

  const centered = 'text-align:center;justify-content:center';
  const headers = days.map(({ label }, index) =>
    renderBox(gutterWidth + index * dayWidth, 0, dayWidth, headerHeight - 8, centered, label),
  );
  const rows = slots.map(({ start, end }, index) => {
    const top = headerHeight + index * slotHeight;
    if (!isPeriods && index % 2 === 1) return '';
    const ruling = hasGrid
      ? renderBox(gutterWidth, top, width - gutterWidth, 1, `background:${theme.ruling}`)
      : '';
    const label = isPeriods
      ? renderBox(
          0,
          top,
          gutterWidth,
          slotHeight,
          centered,
          `${index + 1}<small>${formatTime(start)}<br>${formatTime(end)}</small>`,
        )
      : renderBox(
          0,
          top + (axis === 'on-line' ? -9 : 2),
          gutterWidth - 6,
          18,
          'text-align:right;font-size:.8em',
          axis === 'bare-hours' ? String((start / 60) % 12 || 12) : formatTime(start),
        );
    return ruling + label;
  });
  const blocks = plan.sessions.map((session) => {
    const { slotIndex, slotCount, color, textColor } = session;
    const times = `${formatTime(slots[slotIndex]?.start ?? 0)} - ${formatTime(slots[slotIndex + slotCount - 1]?.end ?? 0)}`;
    return renderBox(
      gutterWidth + days.findIndex(({ weekday }) => weekday === session.weekday) * dayWidth + inset,
      headerHeight + slotIndex * slotHeight + inset,
      dayWidth - 2 * inset,
      slotCount * slotHeight - 2 * inset - 1,
      `background:${color};color:${textColor};border-radius:${radius}px;padding:4px;font-size:.85em;line-height:1.2;overflow-wrap:anywhere;justify-content:${justify}`,
      renderRows(session, detailStyle) +
        (hasOwnTimes && slotCount > 2 ? `<small>${times}</small>` : ''),
    );
  });
  const height = headerHeight + slots.length * slotHeight;
  const html = `<div style="position:relative;height:${height}px">${[...headers, ...rows, ...blocks].join('')}</div>`;
  return { kind: `blocks-${axis}`, plan, html, width, printsNumbers: isPeriods, printsTimes: true };
}
