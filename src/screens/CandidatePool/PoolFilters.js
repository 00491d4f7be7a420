import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { JobPickerSheet } from '../../components/JobPickerSheet';
import { Sheet } from '../../components/Sheet';
import { SkillsInput } from '../../components/SkillsInput';
import { uniqueSkills } from '../../domain/skills';
import { STAGES } from '../../domain/stages';
import { space } from '../../styles/theme';
import { shortened } from '../../utils/shortened';
import { summariseList } from '../../utils/words';

const MAX_CHIP_CHARS = 28;

const yearsLabel = (years) => `${years}+ years`;
const YEARS_OPTIONS = [
  { label: 'Any' },
  ...[1, 2, 3, 5, 7, 10].map((value) => ({ value, label: yearsLabel(value) })),
];
const STAGE_OPTIONS = [{ label: 'Any' }, ...STAGES.map((value) => ({ value, label: value }))];

function FilterChip({ name, chosen, onPress }) {
  return (
    <Chip
      label={chosen ? shortened(chosen, MAX_CHIP_CHARS) : name}
      spokenLabel={`${name}: ${chosen ?? 'any'}`}
      selected={Boolean(chosen)}
      onPress={onPress}
    />
  );
}

function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Choice
            key={option.label}
            title={option.label}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

function SkillsSheet({ value = [], onChange, onClose }) {
  const [skills, setSkills] = useState(value);
  function apply() {
    onClose();
    onChange(uniqueSkills(skills));
  }
  return (
    <Sheet title="Skills" onClose={onClose} footer={<Button label="Show applicants" onPress={apply} />}>
      <SkillsInput
        label="Has all of"
        hint="On their profile or in their resume."
        value={skills}
        onChange={setSkills}
      />
    </Sheet>
  );
}

export function PoolFilters({ filters, jobs, onChange }) {
  const { jobId, skills, minYears, stage } = filters;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const jobTitle = jobs.data?.find((job) => job.id === jobId)?.title ?? 'One job';
  return (
    <>
      <View style={styles.chips}>
        <FilterChip name="Job" chosen={jobId && jobTitle} onPress={() => setSheet('job')} />
        <FilterChip
          name="Skills"
          chosen={skills && summariseList(skills)}
          onPress={() => setSheet('skills')}
        />
        <FilterChip
          name="Years"
          chosen={minYears && yearsLabel(minYears)}
          onPress={() => setSheet('years')}
        />
        <FilterChip name="Status" chosen={stage} onPress={() => setSheet('stage')} />
      </View>
      {sheet === 'job' && (
        <JobPickerSheet
          query={jobs}
          value={jobId}
          noneLabel="All jobs"
          onChange={(job) => onChange({ jobId: job?.id })}
          onClose={close}
        />
      )}
      {sheet === 'skills' && (
        <SkillsSheet value={skills} onChange={(chosen) => onChange({ skills: chosen })} onClose={close} />
      )}
      {sheet === 'years' && (
        <OptionSheet
          title="Years of experience"
          options={YEARS_OPTIONS}
          value={minYears}
          onChange={(chosen) => onChange({ minYears: chosen })}
          onClose={close}
        />
      )}
      {sheet === 'stage' && (
        <OptionSheet
          title="Status"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={(chosen) => onChange({ stage: chosen })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -space.xs },
});
