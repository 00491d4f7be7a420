import { mdiMapMarker } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { space } from '../../styles/theme';
import { FILTER_PARTS } from './filterParts';

export const FilterChips = memo(function FilterChips({ search, onOpen }) {
  return (
    <Row wrap style={styles.chips}>
      {Object.entries(FILTER_PARTS).map(([part, { title, summarise }]) => {
        const summary = summarise(search);
        return (
          <Chip
            key={part}
            label={summary || title}
            spokenLabel={summary ? `${title}: ${summary}` : title}
            icon={part === 'location' && summary ? mdiMapMarker : null}
            selected={Boolean(summary)}
            onPress={() => onOpen(part)}
          />
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  chips: { rowGap: 2, columnGap: 6, marginVertical: -space.xs },
});
