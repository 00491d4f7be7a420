import { ChipGroup } from '../../components/ChipGroup';

/** Offers only the filters that would find somebody, and the one in use. */
export function Filters({ summary = {}, value, onChange }) {
  const narrowing = [
    ['review', 'To review', summary.to_review],
    ['running', 'In progress', summary.started - summary.submitted],
    ['repeated', 'Repeated e-mail', summary.repeated],
  ]
    .filter(([filter, , count]) => count > 0 || filter === value)
    .map(([filter, label, count]) => ({ value: filter, label: count ? `${label} · ${count}` : label }));
  if (!narrowing.length) return null;
  return (
    <ChipGroup
      label="Show"
      options={[{ value: 'all', label: 'All' }, ...narrowing]}
      value={value}
      onChange={onChange}
    />
  );
}
