import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Block } from '../Block';
import { Rule } from '../Rule';

/** A block of rows with a line between each two. */
export function ListBlock({ children }) {
  return (
    <Block style={styles.block}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10 },
});
