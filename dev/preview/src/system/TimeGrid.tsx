import { clsx } from "clsx";

const HOUR_FORMAT = new Intl.DateTimeFormat(undefined, { hour: "numeric" });

function listTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
}

interface OptionGridProps {
  options: string[];
  value: string;
  formatLabel: (option: string) => string;
  onChange: (option: string) => void;
}

function OptionGrid({ options, value, formatLabel, onChange }: OptionGridProps) {
  return (
    <div className="grid grid-cols-6 gap-y-1 py-1">
      {options.map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className={clsx(
            "h-chip whitespace-nowrap rounded-pill text-sm",
            option === value && "bg-brand-solid text-inverse",
          )}
        >
          {formatLabel(option)}
        </button>
      ))}
    </div>
  );
}

/** `time` is `HH:mm`, or empty while a typed value is incomplete. */
export function TimeGrid({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const hour = time.slice(0, 2) || "12";
  const minute = time.slice(3, 5) || "00";

  return (
    <div className="divide-y divide-subtle">
      <OptionGrid
        options={listTwoDigitValues(24, 1)}
        value={hour}
        formatLabel={(option) => HOUR_FORMAT.format(new Date(2000, 0, 1, Number(option)))}
        onChange={(option) => onChange(`${option}:${minute}`)}
      />
      <OptionGrid
        options={listTwoDigitValues(12, 5)}
        value={minute}
        formatLabel={(option) => `:${option}`}
        onChange={(option) => onChange(`${hour}:${option}`)}
      />
    </div>
  );
}
