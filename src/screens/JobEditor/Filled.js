import { Block } from '../../components/Block';
import { EngineNote } from '../../components/EngineNote';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { countOf } from '../../utils/words';

/** What an upload or a draft put in the form, and which engine made it. */
export function Filled({ icon, title, verb, filled, children }) {
  return (
    <Block role="status">
      <ListRow
        leading={<Icon path={icon} tone="good" size={28} />}
        title={title}
        subtitle={`${countOf(filled.count, 'field')} filled. Check ${filled.count === 1 ? 'it' : 'them'} below.`}
        action={children}
      />
      {filled.notice ? (
        <Text variant="caption" tone="gold">
          {filled.notice}
        </Text>
      ) : null}
      <EngineNote engine={filled.engine} verb={verb} />
    </Block>
  );
}
