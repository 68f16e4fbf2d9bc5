import { DateRow, TimeRow } from '@/components/ui/DateTimeRows';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { parseClockTime, parseLocalDateTime, toClockTime } from '@/core/dates';
import type { Item } from '@/domains/item/schema';
import {
  createAllDayTiming,
  createDefaultTiming,
  getDefaultEnd,
  getLastDate,
  isAllDay,
  type ItemTiming,
  joinDateTime,
  moveStart,
} from '@/domains/item/timing';

interface ItemTimeFieldsProps {
  item: Item;
  startError?: string;
  endError?: string;
  onChange: (timing: ItemTiming) => void;
}

export function ItemTimeFields({ item, startError, endError, onChange }: ItemTimeFieldsProps) {
  const start = parseLocalDateTime(item.start);
  const end = item.end === null ? null : parseLocalDateTime(item.end);
  const changeEnd = (newEnd: ItemTiming['end']) => onChange({ start: item.start, end: newEnd });

  const allDayRow = (
    <SwitchRow
      title="All day"
      isOn={isAllDay(item)}
      onChange={(isOn) =>
        onChange(
          isOn
            ? createAllDayTiming(start.date, getLastDate(item))
            : createDefaultTiming(item.kind, start.date),
        )
      }
    />
  );
  const dateRow = (
    <DateRow
      label="Date"
      value={start.date}
      onChange={(date) => onChange(moveStart(item, date, start.minute))}
      error={startError}
    />
  );

  if (isAllDay(item)) {
    return (
      <ListGroup>
        {allDayRow}
        {dateRow}
        <DateRow
          label="Last day"
          value={getLastDate(item)}
          onChange={(date) => onChange(createAllDayTiming(start.date, date))}
          error={endError}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      {allDayRow}
      {dateRow}
      <TimeRow
        label="Time"
        value={toClockTime(start.minute)}
        onChange={(time) => onChange(moveStart(item, start.date, parseClockTime(time)))}
      />
      <SwitchRow
        title="Add an end"
        isOn={end !== null}
        onChange={(isOn) => changeEnd(isOn ? getDefaultEnd(item.start) : null)}
      />
      {end && (
        <DateRow
          label="End date"
          value={end.date}
          onChange={(date) => changeEnd(joinDateTime(date, end.minute))}
        />
      )}
      {end && (
        <TimeRow
          label="End time"
          value={toClockTime(end.minute)}
          onChange={(time) => changeEnd(joinDateTime(end.date, parseClockTime(time)))}
          error={endError}
        />
      )}
    </ListGroup>
  );
}
