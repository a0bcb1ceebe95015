import {useEffect, useRef, type KeyboardEvent, type UIEvent} from 'react';

const OPTION_HEIGHT = 44;
const INDEX_OFFSET_BY_KEY: Record<string, number> = {ArrowUp: -1, ArrowDown: 1};

interface WheelColumnProps {
  label: string;
  minimum: number;
  maximum: number;
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function WheelColumn({
  label,
  minimum,
  maximum,
  value,
  formatValue = String,
  onChange,
}: WheelColumnProps) {
  const listRef = useRef<HTMLDivElement>(null);
  const options = Array.from(
    {length: maximum - minimum + 1},
    (_, index) => minimum + index,
  );

  // Also runs when `value` is unchanged, which returns the wheel from a refused option.
  useEffect(() => {
    listRef.current?.scrollTo({top: (value - minimum) * OPTION_HEIGHT});
  });

  function handleScrollEnd(event: UIEvent<HTMLDivElement>) {
    const centeredValue =
      minimum + Math.round(event.currentTarget.scrollTop / OPTION_HEIGHT);
    if (centeredValue !== value) {
      onChange(centeredValue);
    }
  }

  function handleKeyDown(event: KeyboardEvent) {
    const nextValue = value + INDEX_OFFSET_BY_KEY[event.key];
    if (options.includes(nextValue)) {
      event.preventDefault();
      onChange(nextValue);
    }
  }

  return (
    <div
      ref={listRef}
      className="wheel"
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onScrollEnd={handleScrollEnd}>
      {options.map(option => (
        <div
          key={option}
          role="option"
          aria-selected={option === value}
          onClick={() => onChange(option)}>
          {formatValue(option)}
        </div>
      ))}
    </div>
  );
}
