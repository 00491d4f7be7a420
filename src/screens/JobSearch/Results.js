import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { hasFilters, NO_FILTERS } from '../../domain/jobSearch';
import { useJobSearch } from '../../hooks/useJobSearch';
import { space } from '../../styles/theme';
import { countOf } from '../../utils/words';
import { JobCard } from './JobCard';
import { SearchControls } from './SearchControls';

function describeCount({ data, hasNextPage, isPlaceholderData }) {
  if (isPlaceholderData) return 'Searching…';
  const { total } = data.pages[0];
  const loaded = data.pages.flatMap((page) => page.rows).length;
  return total === null && hasNextPage ? `${loaded}+ open jobs` : countOf(total ?? loaded, 'open job');
}

export function Results({ lastSearch, onSearched }) {
  const [search, setSearch] = useState({ keyword: '', ...NO_FILTERS, ...lastSearch });
  const query = useJobSearch(search);
  const change = (changes) => setSearch((current) => ({ ...current, ...changes }));

  useEffect(() => {
    onSearched(search);
  }, [search, onSearched]);

  const header = (
    <>
      <SearchControls search={search} onChange={change} />
      {query.data && (
        <Text variant="label" role="status" style={styles.count}>
          {describeCount(query)}
        </Text>
      )}
    </>
  );

  function describeEmpty() {
    if (hasFilters(search)) {
      const action = { label: 'Clear filters', onPress: () => change(NO_FILTERS) };
      return { message: 'No open job fits these filters.', action };
    }
    if (search.keyword) {
      const action = { label: 'Show all jobs', onPress: () => change({ keyword: '' }) };
      return { message: 'No open job has these words.', action };
    }
    return { message: 'No jobs are open yet.', action: { label: 'Check again', onPress: query.refetch } };
  }

  return (
    <PagedList
      query={query}
      noun="jobs"
      header={header}
      empty={describeEmpty()}
      renderRow={(job) => <JobCard job={job} ownSkills={query.data.pages[0].ownSkills} />}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingLeft: space.sm },
});
