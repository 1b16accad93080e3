import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';

/** One choice among `options`, each `{ value, label, icon? }`. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
