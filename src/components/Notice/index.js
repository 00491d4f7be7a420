import { StyleSheet } from 'react-native';
import { radius, space, tints } from '../../styles/theme';
import { Announcement } from '../Announcement';
import { Block } from '../Block';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** Something to know, with at most one thing to do. `action` holds a Button's props; `tinted` makes it a banner. */
export function Notice({ icon, tone = 'gold', title, message, action, tinted }) {
  return (
    <Block
      role={tone === 'bad' ? 'alert' : 'status'}
      style={tinted && [styles.banner, { backgroundColor: tints[tone] }]}
    >
      <ListRow
        leading={icon && <Icon path={icon} tone={tone} />}
        title={title}
        subtitle={message}
        action={action && <Button compact kind="second" {...action} />}
      />
      {tone !== 'info' && <Announcement message={title} />}
    </Block>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.gap, borderRadius: radius.area },
});
