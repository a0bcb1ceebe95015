import {useThemeMode} from '@rneui/themed';
import dayjs, {type Dayjs} from 'dayjs';
import {useState} from 'react';
import {Modal} from 'react-native';
import type {DateTimePickerProps} from '../../../src/services/DateTimePicker';
import {WheelColumn} from './WheelColumn';
import './BrowserDateTimePicker.css';

const MINIMUM_YEAR = 1900;
const DEFAULT_MAXIMUM_DATE = '2100-12-31';

interface WheelsProps {
  value: Dayjs;
  onChange: (value: Dayjs) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function TimeWheels({value, onChange}: WheelsProps) {
  return (
    <div className="picker-wheels picker-wheels-time">
      <WheelColumn
        label="Hour"
        minimum={0}
        maximum={23}
        value={value.hour()}
        formatValue={formatTwoDigits}
        onChange={hour => onChange(value.hour(hour))}
      />
      <WheelColumn
        label="Minute"
        minimum={0}
        maximum={59}
        value={value.minute()}
        formatValue={formatTwoDigits}
        onChange={minute => onChange(value.minute(minute))}
      />
    </div>
  );
}

function DateWheels({
  value,
  maximum,
  onChange,
}: WheelsProps & {maximum: Dayjs}) {
  function selectDate(date: Dayjs) {
    onChange(date.isAfter(maximum) ? maximum : date);
  }

  return (
    <div className="picker-wheels">
      <WheelColumn
        label="Day"
        minimum={1}
        maximum={value.daysInMonth()}
        value={value.date()}
        onChange={day => selectDate(value.date(day))}
      />
      <WheelColumn
        label="Month"
        minimum={0}
        maximum={11}
        value={value.month()}
        formatValue={month => value.month(month).format('MMMM')}
        onChange={month => selectDate(value.month(month))}
      />
      <WheelColumn
        label="Year"
        minimum={MINIMUM_YEAR}
        maximum={maximum.year()}
        value={value.year()}
        onChange={year => selectDate(value.year(year))}
      />
    </div>
  );
}

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  maximumDate = DEFAULT_MAXIMUM_DATE,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {mode: colorScheme} = useThemeMode();
  const [value, setValue] = useState(() =>
    dayjs(mode === 'date' ? initialValue : `2000-01-01T${initialValue}`),
  );

  function handleConfirm() {
    onConfirm(value.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker-backdrop" onClick={onCancel} />
      <div className="picker" style={{colorScheme}}>
        <div className="picker-toolbar">
          <button onClick={onCancel}>Cancel</button>
          <h2>{title}</h2>
          <button onClick={handleConfirm}>Done</button>
        </div>
        {mode === 'date' ? (
          <DateWheels
            value={value}
            maximum={dayjs(maximumDate)}
            onChange={setValue}
          />
        ) : (
          <TimeWheels value={value} onChange={setValue} />
        )}
      </div>
    </Modal>
  );
}
