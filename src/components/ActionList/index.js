import { Icon } from '../Icon';
import { ListBlock } from '../ListBlock';
import { ListRow } from '../ListRow';

/** Each action is `{ icon, title, subtitle?, tone?, onPress }`. Falsy entries are left out. */
export function ActionList({ actions, onChosen }) {
  return (
    <ListBlock>
      {actions.filter(Boolean).map(({ icon, onPress, ...row }) => (
        <ListRow
          key={row.title}
          leading={<Icon path={icon} tone={row.tone ?? 'gold'} />}
          onPress={() => {
            onChosen?.();
            onPress();
          }}
          {...row}
        />
      ))}
    </ListBlock>
  );
}
