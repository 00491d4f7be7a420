import { mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Disc } from '../../components/Disc';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { Touch } from '../../components/Touch';
import { radius } from '../../styles/theme';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

/** Owns the filter sheet's state, so that opening it does not re-render the result list. */
export function SearchControls({ search, onChange }) {
  const [openFilter, setOpenFilter] = useState(null);
  return (
    <>
      <Row>
        <SearchField
          grow
          label="Search jobs"
          placeholder="Title or skill"
          value={search.keyword}
          onChange={(keyword) => onChange({ keyword })}
        />
        <Touch label="All filters" onPress={() => setOpenFilter('all')} style={styles.filters}>
          <Disc icon={mdiTuneVariant} size={48} />
        </Touch>
      </Row>
      <FilterChips search={search} onOpen={setOpenFilter} />
      {openFilter && (
        <FilterSheet
          part={openFilter}
          search={search}
          onApply={onChange}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { borderRadius: radius.pill },
});
